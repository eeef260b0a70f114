import { t } from '@shared/i18n';
import type { RideGlance } from '@shared/ports';

import type { Face } from '../types';
import { APP_LINK, linkTo } from './actionLinks.utils';

/** An SF Symbol for iOS and a character for the rest. U+FE0E keeps an arrow from turning into an emoji. */
const SIGNS = {
  left: { symbol: 'arrow.turn.up.left', arrow: '↰' },
  right: { symbol: 'arrow.turn.up.right', arrow: '↱' },
  bearLeft: { symbol: 'arrow.up.left', arrow: '↖\ufe0e' },
  bearRight: { symbol: 'arrow.up.right', arrow: '↗\ufe0e' },
  sharpLeft: { symbol: 'arrow.down.left', arrow: '↙\ufe0e' },
  sharpRight: { symbol: 'arrow.down.right', arrow: '↘\ufe0e' },
  straight: { symbol: 'arrow.up', arrow: '↑' },
  uturn: { symbol: 'arrow.uturn.down', arrow: '↶' },
  anticlockwise: { symbol: 'arrow.counterclockwise', arrow: '↺' },
  clockwise: { symbol: 'arrow.clockwise', arrow: '↻' },
  stop: { symbol: 'mappin.and.ellipse', arrow: '◎' },
  arrive: { symbol: 'flag.checkered', arrow: '⚑' },
  none: { symbol: 'bicycle', arrow: '' },
} as const;

export type Sign = (typeof SIGNS)[keyof typeof SIGNS];

export function signOf(turn: RideGlance['turn'] | undefined): Sign {
  if (!turn) return SIGNS.none;
  const { type, side } = turn;
  if (type === 'roundabout') return side === 'left' ? SIGNS.clockwise : SIGNS.anticlockwise;
  if (type !== 'slight' && type !== 'keep' && type !== 'sharp') return SIGNS[type];
  if (!side) return SIGNS.straight;
  if (type === 'sharp') return side === 'left' ? SIGNS.sharpLeft : SIGNS.sharpRight;
  return side === 'left' ? SIGNS.bearLeft : SIGNS.bearRight;
}

export const headlineWithArrow = ({ turn, headline }: RideGlance): string =>
  `${signOf(turn).arrow} ${headline}`.trim();

/** Null is the time between rides. */
export const faceOf = (glance: RideGlance | null): Face =>
  glance
    ? {
        headline: glance.headline,
        detail: glance.detail,
        figures: t('liveStatus.figures', { distance: glance.distanceLeft, time: glance.arrival }),
        url: linkTo('follow'),
        buttonLabel: t('liveStatus.button.stop'),
        buttonUrl: linkTo('stop'),
      }
    : {
        headline: t('liveStatus.idle'),
        detail: t('liveStatus.idleHint'),
        figures: '',
        url: APP_LINK,
        buttonLabel: t('liveStatus.button.start'),
        buttonUrl: linkTo('start'),
      };
