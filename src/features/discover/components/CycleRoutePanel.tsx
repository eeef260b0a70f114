import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CycleRouteListing } from '@core/discover';
import { Problem } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Busy, Notice, Text } from '@shared/components';
import { space } from '@shared/design';
import type { Loading } from '@shared/hooks';
import { t, withCause } from '@shared/i18n';

import { StageControls } from './StageControls';
import type { StageChoice } from '../hooks/useStageChoice';
import { factsOf, nameOf } from '../utils/listingTexts.utils';

interface CycleRoutePanelProps {
  listing: CycleRouteListing;
  opening: Loading<unknown>;
  choice: StageChoice | null;
}

const liesInTheData = (error: unknown): boolean =>
  error instanceof Problem && error.code.startsWith('discover.');

export function CycleRoutePanel({ listing, opening, choice }: CycleRoutePanelProps): ReactElement {
  const { distance } = useMeasures();
  const { status, error, reload } = opening;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.panel}>
      <View>
        <Text variant="heading" role="heading">
          {nameOf(listing)}
        </Text>
        <Text variant="label" color="textMuted">
          {factsOf(listing, choice ? distance(choice.courseM) : undefined)}
        </Text>
      </View>
      {status === 'loading' ? <Busy text={t('discover.loading')} /> : null}
      {status === 'failed' ? (
        <Notice
          tone="error"
          text={withCause(t('discover.loadFailed'), error)}
          action={liesInTheData(error) ? undefined : { label: t('common.retry'), onPress: reload }}
        />
      ) : null}
      {choice ? <StageControls choice={choice} /> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm, padding: space.lg } });
