import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function HistoryScreen(): ReactElement {
  return <Screen title="History">{null}</Screen>;
}
