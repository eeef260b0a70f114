import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space, usePalette } from '@shared/design';
import { t } from '@shared/i18n';

import { Text } from './Text';

interface BusyProps {
  text?: string;
}

export function Busy({ text = t('common.loading') }: BusyProps): ReactElement {
  return (
    <View style={styles.row}>
      <ActivityIndicator color={usePalette().primary} aria-label={text} />
      <Text variant="label" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.md,
  },
  text: { flexShrink: 1 },
});
