import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';

import { type PaletteColor, usePalette } from '@shared/design';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** Decoration: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  return <MaterialCommunityIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
});
