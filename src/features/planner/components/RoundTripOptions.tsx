import type { ReactElement } from 'react';

import { ROUND_TRIP } from '@core/model';
import { usePreferences } from '@features/preferences';
import { Chip, SwitchRow, Wrap } from '@shared/components';
import { METRES_PER_MILE, numberText, quantityText, t } from '@shared/i18n';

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
    <>
      <SwitchRow
        icon="autorenew"
        title={t('planner.roundTrip')}
        isOn={isRoundTrip}
        onChange={(isOn) => changeDraft({ isRoundTrip: isOn })}
      />
      {isRoundTrip ? (
        <Wrap role="radiogroup" aria-label={t('common.distance')}>
          {ROUND_TRIP.distancesKm.map((km) => (
            <Chip
              key={km}
              label={lengthText(km)}
              isSelected={km === roundTripKm}
              onPress={() => changeDraft({ roundTripKm: km })}
            />
          ))}
        </Wrap>
      ) : null}
    </>
  );
}
