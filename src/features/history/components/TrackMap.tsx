import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { boundsOf } from '@core/geometry';
import type { Ride } from '@core/model';
import { type MapCamera, MapCanvas, type MapLine, type MapPin } from '@features/map';
import { Busy, Notice } from '@shared/components';
import { radius } from '@shared/design';
import { t } from '@shared/i18n';

interface TrackMapProps {
  /** Missing while its track is read. */
  ride?: Ride;
}

function Drawing({ ride: { track, gaps } }: Required<TrackMapProps>): ReactElement {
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

/** A card that takes the room left on its page. */
export function TrackMap({ ride }: TrackMapProps): ReactElement {
  if (ride?.track.length === 0) return <Notice text={t('history.noTrack')} />;
  return <View style={styles.card}>{ride ? <Drawing ride={ride} /> : <Busy />}</View>;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 220,
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
});
