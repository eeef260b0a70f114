import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

interface MapFootProps {
  /** Left out while the rider's place is unknown. */
  onLocate?: () => void;
  onCardsHeight: (height: number) => void;
  /** With large text the cards scroll rather than cover the map. */
  children: ReactNode;
}

export function MapFoot({ onLocate, onCardsHeight, children }: MapFootProps): ReactElement {
  return (
    <View style={styles.foot}>
      {onLocate ? (
        <IconButton
          variant="floating"
          icon="crosshairs-gps"
          label={t('home.locate')}
          onPress={onLocate}
          style={styles.locate}
        />
      ) : null}
      <ScrollView
        style={styles.cards}
        contentContainerStyle={styles.cardList}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => onCardsHeight(nativeEvent.layout.height)}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Out to the screen's edges, so that the cards' shadows are not cut.
  foot: { flex: 1, justifyContent: 'flex-end', margin: -space.md, marginTop: 0, pointerEvents: 'box-none' },
  locate: { alignSelf: 'flex-end', marginRight: space.md, marginBottom: space.sm },
  cards: { flexGrow: 0, maxHeight: '66%' },
  cardList: { gap: space.sm, padding: space.md, paddingTop: space.xs },
});
