import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TileStorageRows } from '@features/offline';
import { PlaceStorageRow } from '@features/pois';
import { Icon, ListRow, RowGroup, Screen } from '@shared/components';
import { t } from '@shared/i18n';

import { CueDistanceSettings } from '../components/CueDistanceSettings';
import { GuidanceSettings } from '../components/GuidanceSettings';
import { PlanningSettings } from '../components/PlanningSettings';
import { RideSettings } from '../components/RideSettings';
import { UnitSettings } from '../components/UnitSettings';
import { WidgetHelp } from '../components/WidgetHelp';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.title')}>
      <GuidanceSettings />
      <CueDistanceSettings />
      <UnitSettings />
      <PlanningSettings />
      <RideSettings />
      <RowGroup title={t('settings.storage')}>
        <TileStorageRows />
        <PlaceStorageRow />
      </RowGroup>
      <WidgetHelp />
      <RowGroup>
        <ListRow
          icon="information-outline"
          title={t('settings.about.title')}
          description={t('settings.about.hint')}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
