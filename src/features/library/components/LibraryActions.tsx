import type { ReactElement } from 'react';

import { IconButton } from '@shared/components';

import { useShelf } from '../hooks/useShelf';
import { useWaysToAdd } from '../hooks/useWaysToAdd';

/** For the header. An empty shelf offers the same two as large buttons. */
export function LibraryActions(): ReactElement | null {
  const { importing, discovering } = useWaysToAdd();
  const { saved, routes } = useShelf();
  const isEmpty = saved.status === 'ready' && routes.length + saved.unreadableIds.length === 0;
  return isEmpty ? null : (
    <>
      <IconButton color="white" {...discovering} />
      <IconButton color="white" {...importing} />
    </>
  );
}
