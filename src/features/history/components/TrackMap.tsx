import { type ReactElement, useMemo } from 'react';

import { boundsOf } from '@core/geometry';
import type { Ride } from '@core/model';
import { type MapCamera, MapCanvas, type MapLine, type MapPin } from '@features/map';
import { t } from '@shared/i18n';

interface TrackMapProps {
  /** With at least one point. */
  ride: Ride;
}

export function TrackMap({ ride: { track, gaps } }: TrackMapProps): ReactElement {
  const drawing = useMemo(() => {
    const camera: MapCamera = { kind: 'fit', bounds: boundsOf(track) };
    const lines: MapLine[] = [{ id: 'track', path: { points: track, gaps }, color: 'ridingLine' }];
    const pins: MapPin[] = [
      {
        ...track[track.length - 1],
        id: 'finish',
        color: 'pinEnd',
        icon: 'flag-checkered',
        label: t('history.finish'),
      },
      { ...track[0], id: 'start', color: 'pinStart', icon: 'bike', label: t('history.start') },
    ];
    return { camera, lines, pins };
  }, [track, gaps]);
  return <MapCanvas {...drawing} />;
}
