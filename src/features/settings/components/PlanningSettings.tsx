import type { ReactElement } from 'react';

import { ProfilePicker } from '@features/planner';
import { usePreferences } from '@features/preferences';
import { Card } from '@shared/components';
import { t } from '@shared/i18n';

import { applySetting } from '../services/settings.service';

export function PlanningSettings(): ReactElement {
  const profile = usePreferences((settings) => settings.defaultProfile);
  return (
    <Card title={t('settings.defaultProfile')}>
      <ProfilePicker profile={profile} onChange={(defaultProfile) => applySetting({ defaultProfile })} />
    </Card>
  );
}
