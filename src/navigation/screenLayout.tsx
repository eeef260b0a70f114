import type { PropsWithChildren, ReactElement } from 'react';

import { Page } from './Page';
import { ScreenGuard } from './ScreenGuard';

export const screenLayout = ({ children }: PropsWithChildren): ReactElement => (
  <Page>
    <ScreenGuard>{children}</ScreenGuard>
  </Page>
);
