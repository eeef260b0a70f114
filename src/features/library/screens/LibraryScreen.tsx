import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function LibraryScreen(): ReactElement {
  return <Screen title="Library">{null}</Screen>;
}
