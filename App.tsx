import type { ReactElement } from 'react';

import { ScreenLifetime } from '@bootstrap/ScreenLifetime';
import { RootNavigator } from '@navigation/RootNavigator';
import { UiProviders } from '@shared/components';

export function App(): ReactElement {
  return (
    <ScreenLifetime>
      <UiProviders>
        <RootNavigator />
      </UiProviders>
    </ScreenLifetime>
  );
}
