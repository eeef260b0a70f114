import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { UiProviders } from '@shared/components';

export const renderInApp = (element) =>
  render(
    <NavigationContainer>
      <UiProviders>{element}</UiProviders>
    </NavigationContainer>,
  );
