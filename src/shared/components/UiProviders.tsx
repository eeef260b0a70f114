import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { paperThemes, useIsDark } from '@shared/design';

import { Toasts } from './Toasts';

interface UiProvidersProps {
  children: ReactNode;
}

export function UiProviders({ children }: UiProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider theme={paperThemes[useIsDark() ? 'dark' : 'light']}>
          {children}
          <Toasts />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
