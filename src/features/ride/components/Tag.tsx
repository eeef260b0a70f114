import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@shared/components';
import { type PaletteColor, radius, shadow, space, usePalette } from '@shared/design';

import { useIsCompact } from '../hooks/useIsCompact';

export interface TagProps {
  icon: IconName;
  text: string;
  /** Stays whole when `text` is cut short. */
  figure?: string;
  isCaution?: boolean;
}

/** A small fact that floats over the map. */
export function Tag({ icon, text, figure, isCaution = false }: TagProps): ReactElement {
  const ground: PaletteColor = isCaution ? 'caution' : 'surface';
  const palette = usePalette();
  const maxScale = useIsCompact() ? 1 : 1.2;
  const ink: PaletteColor = isCaution ? 'onCaution' : 'text';
  return (
    <View
      accessible
      role="group"
      aria-label={figure ? `${text}, ${figure}` : text}
      style={[
        styles.tag,
        { backgroundColor: palette[ground], borderColor: palette[isCaution ? ground : 'outline'] },
      ]}
    >
      <Icon name={icon} size={20} color={ink} />
      <Text variant="strong" color={ink} maxScale={maxScale} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {figure ? (
        <Text variant="strong" color={ink} maxScale={maxScale}>
          {figure}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    ...shadow.card,
  },
  text: { flexShrink: 1 },
});
