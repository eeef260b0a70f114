import type { Address, LatLon, RoutePoint } from '@core/model';
import { coordinatesText } from '@core/planning';
import type { IconName } from '@shared/components';
import type { PaletteColor } from '@shared/design';
import { t } from '@shared/i18n';

import type { DraftPoint } from '../types';

export const HERE: DraftPoint = { type: 'here' };
export const OPEN: DraftPoint = { type: 'open', query: '' };

export const pinLabel = (position: LatLon): string =>
  t('planner.pinLabel', { position: coordinatesText(position) });

export const placePoint = ({ lat, lon, label }: LatLon & Partial<Address>): DraftPoint => ({
  type: 'place',
  place: { lat, lon, label: label || pinLabel({ lat, lon }) },
});

/** How a point's place in the order shows, in the list and on the map. */
export interface PointRole {
  kind: RoutePoint['kind'];
  label: string;
  color: PaletteColor;
  icon?: IconName;
  number?: number;
}

export function roleOf(kind: RoutePoint['kind'], number: number): PointRole {
  if (kind === 'stop') return { kind, label: t('planner.stop', { number }), color: 'pinStop', number };
  if (kind === 'start') return { kind, label: t('planner.start'), color: 'pinStart', icon: 'bike' };
  return { kind, label: t('planner.destination'), color: 'pinEnd', icon: 'flag-checkered' };
}

export const withStop = (points: DraftPoint[], stop: DraftPoint): DraftPoint[] => [
  ...points.slice(0, -1),
  stop,
  ...points.slice(-1),
];
