import type { ReactElement } from 'react';

import { ProfilePicker } from '@features/planner';
import { usePreferences } from '@features/preferences';
import { Card, Chip, Wrap } from '@shared/components';
import { t } from '@shared/i18n';

import { applySetting } from '../services/settings.service';

const UNITS = ['metric', 'imperial'] as const;

export function PlanningSettings(): ReactElement {
  const { units, defaultProfile } = usePreferences();
  return (
    <>
      <Card title={t('settings.units')}>
        <Wrap role="radiogroup" aria-label={t('settings.units')}>
          {UNITS.map((name) => (
            <Chip
              key={name}
              label={t(`settings.${name}`)}
              isSelected={name === units}
              onPress={() => applySetting({ units: name })}
            />
          ))}
        </Wrap>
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
