import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Instruction, Units } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Icon, type IconName } from '@shared/components';
import type { PaletteColor } from '@shared/design';
import { type Quantity, t } from '@shared/i18n';

import { Signboard } from './Signboard';
import { SignStrip } from './SignStrip';
import { TurnIcon } from './TurnIcon';
import { useSeen } from '../hooks/useSeen';
import type { RideView } from '../services/rideRunner.types';
import { type Sign, signOf, wordsOf } from '../services/sign.utils';
import { instructionText } from '../services/spokenText';

type StateKind = Exclude<Sign['kind'], 'turn' | 'offRoute'>;

const STATES: Record<StateKind, { icon: IconName; ground: PaletteColor; ink: PaletteColor }> = {
  searching: { icon: 'crosshairs-question', ground: 'cueDeep', ink: 'white' },
  paused: { icon: 'pause-circle', ground: 'caution', ink: 'onCaution' },
  arrived: { icon: 'flag-checkered', ground: 'arrived', ink: 'white' },
  wrongWay: { icon: 'arrow-u-down-left-bold', ground: 'offRoute', ink: 'white' },
};

/** The arrow says what to do, so the words give the street where there is one. */
function streetOf(instruction: Instruction): string {
  const { street, type, exit, isBend } = instruction;
  if (type === 'arrive') return t('ride.destination');
  if (street && !isBend && type !== 'uturn') return street;
  if (type === 'stop') return t('ride.stopAhead');
  return type === 'roundabout' && exit ? t('ride.exit', { exit }) : instructionText(instruction);
}

/** Further ahead, the turn after the next would only distract. */
const THEN_WITHIN_M = 300;
const ARROW_STEP_DEG = 5;

/** Flat and rounded, so that most fixes leave it as it is. */
type Cue = Record<'headline' | 'detail', string> &
  (
    | ({ kind: 'turn'; instruction: Instruction; following: Instruction | null } & Quantity)
    | ({ kind: 'offRoute'; direction: string; turnDeg: number; isRerouting: boolean } & Quantity)
    | { kind: StateKind }
  );

function cueOf(view: RideView, units: Units): Cue {
  const sign = signOf(view, units);
  const words = wordsOf(sign);
  if (sign.kind === 'turn') {
    const following = view.next && view.next.inM <= THEN_WITHIN_M ? view.following : null;
    return { ...words, ...sign.distance, kind: sign.kind, instruction: sign.instruction, following };
  }
  if (sign.kind !== 'offRoute') return { ...words, kind: sign.kind };
  const { kind, direction, distance } = sign;
  const turnDeg = ARROW_STEP_DEG * Math.round(sign.turnDeg / ARROW_STEP_DEG);
  return { ...words, ...distance, kind, direction, turnDeg, isRerouting: view.state === 'rerouting' };
}

export const CueCard = memo(function CueCard(): ReactElement {
  const { units } = useMeasures();
  const cue = useSeen((view) => cueOf(view, units));
  const label = `${cue.headline}, ${cue.detail}`;

  if (cue.kind === 'turn') {
    const { instruction, following } = cue;
    return (
      <Signboard
        ground="cue"
        symbol={(size) => <TurnIcon instruction={instruction} size={size} color="white" />}
        headline={cue}
        detail={streetOf(instruction)}
        label={label}
      >
        {following ? (
          <SignStrip
            lead={t('ride.then')}
            symbol={<TurnIcon instruction={following} size={32} color="white" />}
            text={streetOf(following)}
            label={`${t('ride.then')}: ${instructionText(following)}`}
          />
        ) : null}
      </Signboard>
    );
  }

  if (cue.kind === 'offRoute') {
    return (
      <Signboard
        ground="offRoute"
        symbol={(size) => (
          <View style={{ transform: [{ rotate: `${cue.turnDeg}deg` }] }}>
            <Icon name="arrow-up-circle" size={size} color="white" />
          </View>
        )}
        headline={cue}
        detail={cue.headline}
        label={label}
      >
        <SignStrip
          symbol={<Icon name={cue.isRerouting ? 'sync' : 'map-marker-path'} color="white" />}
          text={cue.isRerouting ? t('ride.rerouting') : cue.direction}
        />
      </Signboard>
    );
  }

  const { icon, ground, ink } = STATES[cue.kind];
  return (
    <Signboard
      ground={ground}
      ink={ink}
      symbol={(size) => <Icon name={icon} size={size} color={ink} />}
      headline={cue.headline}
      detail={cue.detail}
      label={label}
    />
  );
});
