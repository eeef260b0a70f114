import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function RideSummaryScreen(): ReactElement {
  return <Screen title="RideSummary">{null}</Screen>;
}
