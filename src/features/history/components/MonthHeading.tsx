import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useMeasures } from '@features/preferences';
import { Text, Wrap } from '@shared/components';
import { space } from '@shared/design';
import { monthText, t } from '@shared/i18n';

import type { Month } from '../services/months.utils';

interface MonthHeadingProps {
  month: Month;
}

export function MonthHeading({ month }: MonthHeadingProps): ReactElement {
  const { distance } = useMeasures();
  return (
    <Wrap style={styles.row}>
      <Text variant="heading" role="heading">
        {monthText(Date.parse(month.startedAt))}
      </Text>
      {month.rideCount > 0 ? (
        <Text variant="label" color="textMuted">
          {t('history.rides', { count: month.rideCount })} · {distance(month.distanceM)}
        </Text>
      ) : null}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, paddingHorizontal: space.xs, paddingVertical: space.sm },
});
