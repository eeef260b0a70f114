import type { ReactElement } from 'react';

import { usePreferences } from '@features/preferences';
import { Card, Segments } from '@shared/components';
import { t } from '@shared/i18n';

import { applySetting } from '../services/settings.service';

const UNITS = ['metric', 'imperial'] as const;

export function UnitSettings(): ReactElement {
  const units = usePreferences((settings) => settings.units);
  return (
    <Card title={t('settings.units')}>
      <Segments
        label={t('settings.units')}
        options={UNITS.map((value) => ({ value, label: t(`settings.${value}`) }))}
        value={units}
        onChange={(chosen) => applySetting({ units: chosen })}
        minWidth={80}
      />
    </Card>
  );
}
