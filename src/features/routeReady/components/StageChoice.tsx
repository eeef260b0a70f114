import { type ReactElement, useState } from 'react';

import type { Route } from '@core/model';
import { StagePicker } from '@features/library';
import { Icon, ListRow, RowGroup } from '@shared/components';
import { t } from '@shared/i18n';

import { chooseStages, useRouteEdit } from '../store/routeEditStore';

interface StageChoiceProps {
  route: Route;
}

export function StageChoice({ route }: StageChoiceProps): ReactElement | null {
  const [isPicking, setPicking] = useState(false);
  const cut = useRouteEdit((edit) => (edit.cut?.partId === route.id ? edit.cut : null));
  const tour = cut?.tour ?? route;
  const all = tour.stages.length;
  if (all === 0) return null;
  const handleChoose = (first: number, last: number): void => {
    setPicking(false);
    void chooseStages(tour, first, last);
  };
  return (
    <>
      <RowGroup>
        <ListRow
          icon="format-list-numbered"
          iconColor="primary"
          title={t('routeReady.stages')}
          description={t('routeReady.stagesChosen', { chosen: cut?.count ?? all, all })}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => setPicking(true)}
        />
      </RowGroup>
      {isPicking ? (
        <StagePicker route={tour} onChoose={handleChoose} onClose={() => setPicking(false)} />
      ) : null}
    </>
  );
}
