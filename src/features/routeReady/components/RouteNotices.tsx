import type { ReactElement } from 'react';

import type { Route } from '@core/model';
import { missingProfileText } from '@features/routing';
import { Notice } from '@shared/components';
import { t } from '@shared/i18n';

interface RouteNoticesProps {
  route: Route;
}

export function RouteNotices({ route }: RouteNoticesProps): ReactElement {
  const missingProfile = missingProfileText(route);
  return (
    <>
      {route.isCoarse ? <Notice tone="caution" text={t('routeReady.coarse')} /> : null}
      {route.gaps.length > 0 ? <Notice text={t('routeReady.gaps', { count: route.gaps.length })} /> : null}
      {missingProfile ? <Notice text={missingProfile} /> : null}
    </>
  );
}
