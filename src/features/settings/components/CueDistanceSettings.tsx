import type { ReactElement } from 'react';

import { CUES, METRES_PER_FOOT, type Settings } from '@core/model';
import { useMeasures, usePreferences } from '@features/preferences';
import { Card, StepSlider } from '@shared/components';
import { numberText, quantityText, t } from '@shared/i18n';

import { applySetting } from '../services/settings.service';

const CUE_NAMES = ['first', 'second', 'last'] as const;

/** The slider works in the rider's own unit, so that every step changes the figure. */
const SCALES = {
  metric: { unit: 'm', unitM: 1, step: 10 },
  imperial: { unit: 'ft', unitM: METRES_PER_FOOT, step: 25 },
};

export function CueDistanceSettings(): ReactElement {
  const { units } = useMeasures();
  const cueDistancesM = usePreferences((settings) => settings.cueDistancesM);
  const { unit, unitM, step } = SCALES[units];
  const onScale = (metres: number): number => step * Math.round(metres / unitM / step);
  const handleChange = (index: number, value: number): void => {
    const changed: Settings['cueDistancesM'] = [...cueDistancesM];
    changed[index] = Math.max(CUES.minDistanceM, Math.min(CUES.maxDistanceM, Math.round(value * unitM)));
    applySetting({ cueDistancesM: changed });
  };
  return (
    <Card title={t('settings.cueDistances')}>
      {CUE_NAMES.map((name, index) => (
        <StepSlider
          key={name}
          label={t(`settings.cue.${name}`)}
          lessLabel={t('settings.nearer', { cue: t(`settings.cue.${name}`) })}
          moreLabel={t('settings.farther', { cue: t(`settings.cue.${name}`) })}
          value={onScale(cueDistancesM[index])}
          min={onScale(CUES.minDistanceM)}
          max={onScale(CUES.maxDistanceM)}
          step={step}
          textOf={(value) => quantityText({ value: numberText(value), unit })}
          onChange={(value) => handleChange(index, value)}
        />
      ))}
    </Card>
  );
}
