import type { ReactElement } from 'react';

import { Deferred, Screen } from '@shared/components';
import { t } from '@shared/i18n';

import { LibraryActions } from '../components/LibraryActions';
import { RenameDialog } from '../components/RenameDialog';
import { RouteShelf } from '../components/RouteShelf';

export function LibraryScreen(): ReactElement {
  return (
    <Screen
      title={t('library.title')}
      scrolls={false}
      actions={
        <Deferred>
          <LibraryActions />
        </Deferred>
      }
    >
      <RouteShelf />
      <RenameDialog />
    </Screen>
  );
}
