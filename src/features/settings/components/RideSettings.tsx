import type { ReactElement } from 'react';

import { useHealthAvailable } from '@features/health';
import { usePreferences } from '@features/preferences';
import { RowGroup, SwitchRow } from '@shared/components';
import { t } from '@shared/i18n';

import { applySetting, switchHealth } from '../services/settings.service';

export function RideSettings(): ReactElement {
  const medals = usePreferences((settings) => settings.medals);
  const health = usePreferences((settings) => settings.health);
  const isHealthAvailable = useHealthAvailable();
  return (
    <RowGroup title={t('settings.rides')}>
      <SwitchRow
        icon="medal-outline"
        title={t('settings.medals')}
        description={t('settings.medalsHint')}
        isOn={medals}
        onChange={(isOn) => applySetting({ medals: isOn })}
      />
      {isHealthAvailable ? (
        <SwitchRow
          icon="heart-pulse"
          title={t('settings.health')}
          description={t('settings.healthHint')}
          isOn={health}
          onChange={(isOn) => void switchHealth(isOn)}
        />
      ) : null}
    </RowGroup>
  );
}
