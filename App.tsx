import type { ReactElement } from 'react';

import { RootNavigator } from '@navigation/RootNavigator';
import { UiProviders } from '@shared/components';

export function App(): ReactElement {
  return (
    <UiProviders>
      <RootNavigator />
    </UiProviders>
  );
}
