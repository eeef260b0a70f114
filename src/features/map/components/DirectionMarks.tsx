import { memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import type { Path } from '@core/model';
import { Icon } from '@shared/components';
import { radius, themedStyles } from '@shared/design';

import { MapMarker } from './MapMarker';
import { useJobResult } from '../hooks/useJobResult';
import { directionsAlong } from '../utils/pins.utils';

interface DirectionMarksProps {
  path: Path;
}

/** Shows on a north-up map which way round a route goes. */
export const DirectionMarks = memo(function DirectionMarks({ path }: DirectionMarksProps): ReactElement {
  const styles = useStyles();
  const directions = useJobResult(useCallback(() => directionsAlong(path), [path]));
  return (
    <>
      {directions?.map((direction, at) => (
        <MapMarker key={at} place={direction} rank="direction">
          <View style={[styles.mark, { transform: [{ rotate: `${direction.bearingDeg}deg` }] }]}>
            <Icon name="chevron-up" size={16} color="white" />
          </View>
        </MapMarker>
      ))}
    </>
  );
});

const useStyles = themedStyles((palette) => ({
  mark: { borderRadius: radius.pill, backgroundColor: palette.routeCasing },
}));
