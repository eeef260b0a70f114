import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { Route } from '@core/model';
import { shareRoute } from '@features/library';
import { editRoute } from '@features/planner';
import { ListRow, RowGroup } from '@shared/components';
import { t } from '@shared/i18n';

import { WorkingRow } from './WorkingRow';
import { setOff } from '../services/setOff.service';
import { reverseOffered } from '../store/routeEditStore';

interface RouteActionsProps {
  route: Route;
}

export const RouteActions = memo(function RouteActions({ route }: RouteActionsProps): ReactElement {
  const navigation = useNavigation();
  const handleEdit = (): void => {
    editRoute(route);
    navigation.navigate('Planner', undefined, { pop: true });
  };
  return (
    <RowGroup>
      <WorkingRow
        icon="play-circle-outline"
        title={t('routeReady.preview')}
        work={() => setOff(route, true)}
      />
      <WorkingRow icon="swap-vertical" title={t('routeReady.reverse')} work={() => reverseOffered(route)} />
      {route.source === 'planned' ? (
        <ListRow icon="pencil-outline" title={t('routeReady.edit')} onPress={handleEdit} />
      ) : null}
      <WorkingRow icon="share-variant-outline" title={t('routeReady.share')} work={() => shareRoute(route)} />
    </RowGroup>
  );
});
