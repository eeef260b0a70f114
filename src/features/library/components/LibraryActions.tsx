import type { ReactElement } from 'react';

import { IconButton } from '@shared/components';
import { useSavedRoutes } from '@shared/storage';

import { useWaysToAdd } from '../hooks/useWaysToAdd';
import { useDeletion } from '../store/deletionStore';

/** For the header. An empty shelf offers the same two as large buttons. */
export function LibraryActions(): ReactElement | null {
  const { importing, discovering } = useWaysToAdd();
  const hiddenIds = useDeletion((state) => state.hiddenIds);
  const isEmpty = useSavedRoutes(
    ({ status, summaries, unreadableIds }) =>
      status === 'ready' && unreadableIds.length === 0 && summaries.every(({ id }) => hiddenIds.includes(id)),
  );
  return isEmpty ? null : (
    <>
      <IconButton color="white" {...discovering} />
      <IconButton color="white" {...importing} />
    </>
  );
}
