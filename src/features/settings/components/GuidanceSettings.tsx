import type { ReactElement } from 'react';

import { usePreferences } from '@features/preferences';
import { RowGroup, SwitchRow } from '@shared/components';
import { t } from '@shared/i18n';

import { applySetting } from '../services/settings.service';

export function GuidanceSettings(): ReactElement {
  const voice = usePreferences((settings) => settings.voice);
  const haptics = usePreferences((settings) => settings.haptics);
  return (
    <RowGroup title={t('settings.guidance')}>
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
    </RowGroup>
  );
}
