import type { ReactElement } from 'react';

import { CUES, type Settings } from '@core/model';
import { useMeasures, usePreferences } from '@features/preferences';
import { Card, StepSlider, SwitchRow } from '@shared/components';
import { t } from '@shared/i18n';

import { applySetting } from '../services/settings.service';

const CUE_NAMES = ['first', 'second', 'last'] as const;
const CUE_STEP_M = 10;

export function GuidanceSettings(): ReactElement {
  const { voice, haptics, cueDistancesM } = usePreferences();
  const measures = useMeasures();
  const handleDistance = (index: number, distanceM: number): void => {
    const changed: Settings['cueDistancesM'] = [...cueDistancesM];
    changed[index] = distanceM;
    applySetting({ cueDistancesM: changed });
  };
  return (
    <>
      <Card title={t('settings.guidance')}>
        <SwitchRow
          icon="volume-high"
          title={t('settings.voice')}
          description={t('settings.voiceHint')}
          isOn={voice}
          onChange={(isOn) => applySetting({ voice: isOn })}
        />
        <SwitchRow
          icon="vibrate"
          title={t('settings.haptics')}
          description={t('settings.hapticsHint')}
          isOn={haptics}
          onChange={(isOn) => applySetting({ haptics: isOn })}
        />
      </Card>
      <Card title={t('settings.cueDistances')}>
        {CUE_NAMES.map((name, index) => (
          <StepSlider
            key={name}
            label={t(`settings.cue.${name}`)}
            lessLabel={t('settings.nearer', { cue: t(`settings.cue.${name}`) })}
            moreLabel={t('settings.farther', { cue: t(`settings.cue.${name}`) })}
            value={cueDistancesM[index]}
            min={CUES.minDistanceM}
            max={CUES.maxDistanceM}
            step={CUE_STEP_M}
            textOf={measures.distance}
            onChange={(distanceM) => handleDistance(index, distanceM)}
          />
        ))}
      </Card>
    </>
  );
}
