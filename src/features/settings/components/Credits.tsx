import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Icon, ListRow, RowGroup } from '@shared/components';
import { t } from '@shared/i18n';

const CREDITS = [
  ['osm', '© OpenStreetMap contributors', 'https://www.openstreetmap.org/copyright'],
  ['tiles', '© OpenMapTiles, OpenFreeMap', 'https://openfreemap.org/'],
  ['router', 'BRouter', 'https://brouter.de/'],
  ['geocoder', 'Photon', 'https://photon.komoot.io/'],
  ['weather', 'Open-Meteo.com', 'https://open-meteo.com/'],
] as const;

export function Credits(): ReactElement {
  return (
    <RowGroup title={t('settings.about.credits')}>
      {CREDITS.map(([role, name, url]) => (
        <ListRow
          key={role}
          title={name}
          description={t(`settings.about.${role}`)}
          trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
          onPress={() => void openURL(url)}
        />
      ))}
    </RowGroup>
  );
}
