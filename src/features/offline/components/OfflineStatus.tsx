import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isActive, type OfflinePack } from '@core/offline';
import { useMeasures } from '@features/preferences';
import { Icon, type IconName, Text } from '@shared/components';
import { type PaletteColor, space } from '@shared/design';

import { useCheckedPack } from '../hooks/useCheckedPack';
import { isPaused, statusText } from '../utils/packText.utils';

function lookOf(pack: OfflinePack): { icon: IconName; color: PaletteColor } {
  if (pack.status === 'done') return { icon: 'check-circle', color: 'primary' };
  if (isActive(pack)) return { icon: 'progress-download', color: 'accent' };
  if (isPaused(pack)) return { icon: 'pause-circle-outline', color: 'textMuted' };
  return { icon: 'alert-circle-outline', color: 'danger' };
}

interface OfflineStatusProps {
  routeId: string;
}

/** What of a route is ready offline. Nothing is shown for a route that was never downloaded. */
export function OfflineStatus({ routeId }: OfflineStatusProps): ReactElement | null {
  const pack = useCheckedPack(routeId);
  const { units } = useMeasures();
  if (!pack) return null;
  const { icon, color } = lookOf(pack);
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" color={color} maxScale={1.5} style={styles.text}>
        {statusText(pack, units)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
