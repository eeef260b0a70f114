import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@shared/design';

import { Card } from './Card';
import { Text } from './Text';

export const IsInRowGroup = createContext(false);

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of list rows with a line between each two. */
export function RowGroup({ title, children }: RowGroupProps): ReactElement {
  return (
    <Card style={styles.card}>
      {title ? (
        <Text variant="strong" role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={styles.frame}>
        <View style={styles.rows}>
          <IsInRowGroup value>{children}</IsInRowGroup>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  title: { paddingTop: space.md, paddingBottom: space.xs },
  frame: { overflow: 'hidden' },
  // The first row's line falls outside the frame.
  rows: { marginTop: -1 },
});
