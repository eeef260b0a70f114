import type { ReactElement } from 'react';

import { ProfilePicker } from '@features/planner';
import { usePreferences } from '@features/preferences';
import { Card, Segments } from '@shared/components';
import { t } from '@shared/i18n';

import { applySetting } from '../services/settings.service';

const UNITS = ['metric', 'imperial'] as const;

export function PlanningSettings(): ReactElement {
  const units = usePreferences((settings) => settings.units);
  const defaultProfile = usePreferences((settings) => settings.defaultProfile);
  return (
    <>
      <Card title={t('settings.units')}>
        <Segments
          label={t('settings.units')}
          options={UNITS.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={units}
          onChange={(chosen) => applySetting({ units: chosen })}
          minWidth={80}
        />
      </Card>
      <Card title={t('settings.defaultProfile')}>
        <ProfilePicker
          profile={defaultProfile}
          onChange={(profile) => applySetting({ defaultProfile: profile })}
        />
      </Card>
    </>
  );
}
