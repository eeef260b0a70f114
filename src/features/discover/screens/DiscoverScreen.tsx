import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function DiscoverScreen(): ReactElement {
  return <Screen title="Discover">{null}</Screen>;
}
