import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space, themedStyles } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons that lead on. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.circle}>
        <Icon name={icon} size={48} color="textMuted" />
      </View>
      <Text variant="heading" role="heading" style={styles.centred}>
        {title}
      </Text>
      {hint ? (
        <Text color="textMuted" style={styles.centred}>
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  circle: { padding: space.lg, borderRadius: radius.pill, backgroundColor: palette.border },
  centred: { textAlign: 'center' },
}));
