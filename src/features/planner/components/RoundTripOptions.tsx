import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { METRES_PER_MILE, ROUND_TRIP } from '@core/model';
import { usePreferences } from '@features/preferences';
import { Card, Segments, SwitchRow } from '@shared/components';
import { space } from '@shared/design';
import { numberText, quantityText, t } from '@shared/i18n';

import { changeDraft, useDraft } from '../store/draftStore';

export function RoundTripOptions(): ReactElement {
  const { isRoundTrip, roundTripKm } = useDraft();
  const isMetric = usePreferences(({ units }) => units === 'metric');
  const lengthText = (km: number): string =>
    quantityText({
      value: numberText(isMetric ? km : (km * 1000) / METRES_PER_MILE),
      unit: isMetric ? 'km' : 'mi',
    });
  return (
    <Card style={[styles.card, isRoundTrip && styles.open]}>
      <SwitchRow
        icon="autorenew"
        title={t('planner.roundTrip')}
        isOn={isRoundTrip}
        onChange={(isOn) => changeDraft({ isRoundTrip: isOn })}
      />
      {isRoundTrip ? (
        <Segments
          label={t('common.distance')}
          options={ROUND_TRIP.distancesKm.map((value) => ({ value, label: lengthText(value) }))}
          value={roundTripKm}
          onChange={(km) => changeDraft({ roundTripKm: km })}
          minWidth={52}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.xs },
  open: { paddingBottom: space.lg },
});
