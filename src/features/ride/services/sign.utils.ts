import { rideTimeS } from '@core/elevation';
import type { Instruction, Units } from '@core/model';
import { clockText, distanceQuantity, type Quantity, quantityText, t } from '@shared/i18n';
import type { RideGlance } from '@shared/ports';

import type { RideView } from './rideRunner.types';
import { directionText, instructionText } from './spokenText';

const TITLES = { left: 'ride.offRoute', away: 'ride.toRoute', gap: 'ride.inGap' } as const;

/** The one thing that the rider must know now. The screen and the lock screen both show it. */
export type Sign =
  | { kind: 'turn'; instruction: Instruction; distance: Quantity }
  | { kind: 'offRoute'; title: string; distance: Quantity; direction: string; turnDeg: number }
  | { kind: 'searching' | 'paused' | 'arrived' | 'wrongWay' };

export const isPausedByHand = ({ state, isAutoPaused }: RideView): boolean =>
  state === 'paused' && !isAutoPaused;

export function signOf(view: RideView, units: Units): Sign {
  const { rider, wayBack, next } = view;
  if (isPausedByHand(view)) return { kind: 'paused' };
  if (!rider) return { kind: 'searching' };
  if (wayBack) {
    return {
      kind: 'offRoute',
      title: t(TITLES[wayBack.cause]),
      distance: distanceQuantity(wayBack.distanceM, units),
      direction: t('ride.routeLies', { direction: directionText(wayBack.bearingDeg, rider.courseDeg) }),
      turnDeg: wayBack.bearingDeg - (rider.courseDeg ?? 0),
    };
  }
  if (view.hasArrived) return { kind: 'arrived' };
  if (!next) return { kind: 'searching' };
  if (view.isWrongWay) return { kind: 'wrongWay' };
  return { kind: 'turn', instruction: next.instruction, distance: distanceQuantity(next.inM, units) };
}

/** A gap in a tour counts for nothing, since it may be crossed by train or ferry. */
const wayToLineM = ({ wayBack }: RideView): number =>
  wayBack && wayBack.cause !== 'gap' ? wayBack.distanceM : 0;

export const distanceLeftM = (view: RideView): number => view.leftM + wayToLineM(view);

export const arrivalMsOf = (view: RideView): number =>
  Date.now() + 1000 * (view.leftS + rideTimeS(view.route.profile, wayToLineM(view), 0));

/** A sign in words alone. */
export function wordsOf(sign: Sign): Pick<RideGlance, 'headline' | 'detail'> {
  if (sign.kind === 'turn') {
    return { headline: quantityText(sign.distance), detail: instructionText(sign.instruction) };
  }
  if (sign.kind === 'offRoute') {
    return { headline: sign.title, detail: `${sign.direction}, ${quantityText(sign.distance)}` };
  }
  return { headline: t(`ride.sign.${sign.kind}.title`), detail: t(`ride.sign.${sign.kind}.hint`) };
}

export function glanceOf(view: RideView, units: Units, isSimulated: boolean): RideGlance {
  const sign = signOf(view, units);
  const { headline, detail } = wordsOf(sign);
  const isRerouting = sign.kind === 'offRoute' && view.state === 'rerouting';
  return {
    turn: sign.kind === 'turn' ? { type: sign.instruction.type, side: sign.instruction.side } : null,
    headline: isRerouting ? t('ride.rerouting') : headline,
    detail: isSimulated ? `${t('ride.simulated')} · ${detail}` : detail,
    distanceLeft: quantityText(distanceQuantity(distanceLeftM(view), units)),
    arrival: clockText(arrivalMsOf(view)),
  };
}
