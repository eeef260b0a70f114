import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function RouteReadyScreen(): ReactElement {
  return <Screen title="RouteReady">{null}</Screen>;
}
