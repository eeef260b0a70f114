import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { Modal, StyleSheet } from 'react-native';

import type { Route } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Button, IconButton, Screen, Text } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { StageRow } from './StageRow';
import { routeFiguresText } from '../services/figures.utils';
import { rangeAfterTap, type StageRange } from '../services/stageRange.utils';

interface StagePickerProps {
  route: Route;
  /** Both count from 0. */
  onChoose: (first: number, last: number) => void;
  onClose: () => void;
}

function followText([first, last]: StageRange, count: number): string {
  if (last - first + 1 === count) return t('library.stages.followAll', { count });
  if (first === last) return t('library.stages.followOne');
  return t('library.stages.followSome', { first: first + 1, last: last + 1 });
}

/** Covers the screen for as long as it is rendered. With no stage chosen, it offers all of them. */
export function StagePicker({ route, onChoose, onClose }: StagePickerProps): ReactElement {
  const measures = useMeasures();
  const [chosen, setChosen] = useState<StageRange | null>(null);
  const handlePress = useCallback((index: number) => setChosen((range) => rangeAfterTap(range, index)), []);
  const { stages, hasElevation } = route;
  const [first, last] = chosen ?? [0, stages.length - 1];
  const sumOf = (figure: 'distanceM' | 'gainM'): number =>
    stages.slice(first, last + 1).reduce((sum, stage) => sum + stage[figure], 0);
  const totals = chosen ? { distanceM: sumOf('distanceM'), gainM: sumOf('gainM'), hasElevation } : route;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('library.stages.title')}
      onRequestClose={onClose}
    >
      <Screen
        title={t('library.stages.title')}
        onBack={onClose}
        scrolls={false}
        actions={
          chosen ? (
            <IconButton
              icon="selection-remove"
              color="white"
              label={t('library.stages.clear')}
              onPress={() => setChosen(null)}
            />
          ) : null
        }
        footer={
          <>
            <Text variant="strong" maxScale={1.4} aria-live="polite" style={styles.totals}>
              {routeFiguresText(totals, measures)}
            </Text>
            <Button
              label={followText([first, last], stages.length)}
              onPress={() => onChoose(first, last)}
              isLarge
            />
          </>
        }
      >
        <FlashList
          data={stages}
          extraData={chosen}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text variant="label" color="textMuted" style={styles.hint}>
              {t('library.stages.hint')}
            </Text>
          }
          renderItem={({ index }) => (
            <StageRow
              route={route}
              index={index}
              isChosen={chosen !== null && index >= first && index <= last}
              onPress={handlePress}
            />
          )}
        />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md },
  hint: { paddingHorizontal: space.xs, paddingBottom: space.md },
  totals: { textAlign: 'center' },
});
