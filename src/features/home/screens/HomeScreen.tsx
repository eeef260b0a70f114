import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function HomeScreen(): ReactElement {
  return <Screen title="Home">{null}</Screen>;
}
