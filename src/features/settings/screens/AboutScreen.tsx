import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function AboutScreen(): ReactElement {
  return <Screen title="About">{null}</Screen>;
}
