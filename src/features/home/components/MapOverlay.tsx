import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@shared/design';

interface MapOverlayProps {
  search: ReactNode;
  buttons: ReactNode;
  onCardsHeight: (height: number) => void;
  /** The cards at the foot of the map. With large text they scroll rather than cover it. */
  children: ReactNode;
}

export function MapOverlay({ search, buttons, onCardsHeight, children }: MapOverlayProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.overlay}>
      <View style={styles.buttons}>{buttons}</View>
      <ScrollView
        style={styles.cards}
        contentContainerStyle={styles.cardList}
        onLayout={({ nativeEvent }) => onCardsHeight(nativeEvent.layout.height)}
      >
        {children}
      </ScrollView>
      <View style={[styles.search, { top: top + space.sm }]}>{search}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  search: { position: 'absolute', left: space.md, right: space.md, pointerEvents: 'box-none' },
  buttons: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: space.sm,
    margin: space.md,
    // Clear of the map's credits.
    marginBottom: space.xxl,
    pointerEvents: 'box-none',
  },
  cards: { flexGrow: 0, maxHeight: '50%' },
  cardList: { gap: space.sm, padding: space.md, paddingTop: space.xs },
});
