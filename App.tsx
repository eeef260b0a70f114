import type { ReactElement } from 'react';

import { ScreenLifetime } from '@bootstrap/ScreenLifetime';
import { RootNavigator } from '@navigation/RootNavigator';
import { ScreenGuard } from '@navigation/ScreenGuard';
import { UiProviders } from '@shared/components';

export function App(): ReactElement {
  return (
    <ScreenLifetime>
      <UiProviders>
        <ScreenGuard>
          <RootNavigator />
        </ScreenGuard>
      </UiProviders>
    </ScreenLifetime>
  );
}
