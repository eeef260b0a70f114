import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, Text } from '@shared/components';
import { space } from '@shared/design';

/** Larger text would leave no map to see. */
const MAX_SCALE = 1.4;

interface MapCardProps {
  title: string;
  description?: string;
  close?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function MapCard({ title, description, close, children }: MapCardProps): ReactElement {
  return (
    <Card isFloating style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text variant="strong" role="heading" maxScale={MAX_SCALE} numberOfLines={2}>
            {title}
          </Text>
          {description ? (
            <Text variant="note" color="textMuted" maxScale={MAX_SCALE}>
              {description}
            </Text>
          ) : null}
        </View>
        {close ? <IconButton icon="close" color="textMuted" style={styles.close} {...close} /> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingHorizontal: space.xs },
  close: { margin: -space.sm, marginLeft: 0 },
});
