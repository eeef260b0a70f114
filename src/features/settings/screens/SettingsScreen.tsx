import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TileStorageRows } from '@features/offline';
import { PlaceStorageRow } from '@features/pois';
import { Card, Icon, ListRow, Screen } from '@shared/components';
import { t } from '@shared/i18n';

import { GuidanceSettings } from '../components/GuidanceSettings';
import { PlanningSettings } from '../components/PlanningSettings';
import { RideSettings } from '../components/RideSettings';
import { WidgetHelp } from '../components/WidgetHelp';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.title')}>
      <GuidanceSettings />
      <PlanningSettings />
      <RideSettings />
      <Card title={t('settings.storage')}>
        <TileStorageRows />
        <PlaceStorageRow />
      </Card>
      <WidgetHelp />
      <Card>
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          description={t('settings.about.hint')}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
