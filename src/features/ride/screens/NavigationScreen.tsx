import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function NavigationScreen(): ReactElement {
  return <Screen title="Navigation">{null}</Screen>;
}
