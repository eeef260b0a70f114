import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function RideDetailScreen(): ReactElement {
  return <Screen title="RideDetail">{null}</Screen>;
}
