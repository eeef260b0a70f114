import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@shared/components';
import { radius, shadow, space, target, themedStyles, usePalette } from '@shared/design';

import { MapMarker } from './MapMarker';
import type { MapPin } from '../types';

export const CAPTION_WIDTH = 112;
const CAPTION_HEIGHT = 20;

interface PinMarkerProps {
  pin: MapPin;
  isSmall?: boolean;
  /** Writes the pin's label under it. */
  hasCaption?: boolean;
  onPress?: (id: string) => void;
}

export function PinMarker({
  pin,
  isSmall = false,
  hasCaption = false,
  onPress,
}: PinMarkerProps): ReactElement {
  const styles = useStyles();
  const size = isSmall ? 26 : 32;
  return (
    <MapMarker
      place={pin}
      label={pin.label}
      rank={isSmall ? 'landmark' : 'pin'}
      onPress={onPress && (() => onPress(pin.id))}
    >
      <View style={[styles.target, hasCaption && styles.captioned]}>
        <View style={[styles.badge, { width: size, height: size, backgroundColor: usePalette()[pin.color] }]}>
          {pin.icon ? <Icon name={pin.icon} size={size * 0.58} color="white" /> : null}
          {pin.number === undefined ? null : (
            <Text variant="strong" color="white" maxScale={1}>
              {pin.number}
            </Text>
          )}
        </View>
        {hasCaption ? (
          <Text variant="caption" maxScale={1.2} numberOfLines={1} style={styles.caption}>
            {pin.label}
          </Text>
        ) : null}
      </View>
    </MapMarker>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minWidth: target.normal,
    minHeight: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // As much room above as the caption takes below, so that the badge stays on its place.
  captioned: { paddingTop: CAPTION_HEIGHT },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.white,
    ...shadow.card,
  },
  caption: {
    maxWidth: CAPTION_WIDTH,
    height: CAPTION_HEIGHT,
    lineHeight: CAPTION_HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: palette.surface,
  },
}));
