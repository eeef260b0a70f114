import type { ReactElement } from 'react';

import { Screen } from '@shared/components';

export function PlannerScreen(): ReactElement {
  return <Screen title="Planner">{null}</Screen>;
}
