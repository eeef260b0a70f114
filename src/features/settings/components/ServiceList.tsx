import type { ReactElement } from 'react';

import { Card, type IconName, ListRow, Text } from '@shared/components';
import { serviceUrls, usesLocalServices } from '@shared/config';
import { t } from '@shared/i18n';

const SERVICES: [keyof typeof serviceUrls, IconName][] = [
  ['routing', 'routes'],
  ['mapStyle', 'map-outline'],
  ['search', 'magnify'],
  ['overpass', 'map-marker-outline'],
  ['forecast', 'weather-partly-cloudy'],
];

export function ServiceList(): ReactElement {
  return (
    <Card title={t('settings.about.services')}>
      {(usesLocalServices ? [] : SERVICES).map(([name, icon]) => (
        <ListRow
          key={name}
          icon={icon}
          title={new URL(serviceUrls[name]).host}
          description={t(`settings.about.receives.${name}`)}
        />
      ))}
      <Text color="textMuted">
        {t(`settings.about.${usesLocalServices ? 'localServices' : 'everyService'}`)}
      </Text>
    </Card>
  );
}
