import { AppState } from 'react-native';
import { create } from 'zustand';

import type { RouteSummary } from '@core/model';
import { removePack } from '@features/offline';
import { hideToast, showToast } from '@shared/components';
import { t } from '@shared/i18n';
import { attempt } from '@shared/savedList';
import { savedRoutes } from '@shared/storage';

/** A little longer than the toast that offers Undo. */
const UNDO_MS = 7000;

/** Routes that are out of the list but still stored, so that Undo cannot fail. */
export const useDeletion = create<{ hiddenIds: string[] }>(() => ({ hiddenIds: [] }));

const setHidden = (id: string, isHidden: boolean): void =>
  useDeletion.setState(({ hiddenIds }) => ({
    hiddenIds: hiddenIds.filter((hidden) => hidden !== id).concat(isHidden ? id : []),
  }));

export async function deleteForGood(id: string): Promise<void> {
  await savedRoutes.remove(id);
  await removePack(id);
}

export function deleteWithUndo({ id, name }: RouteSummary): void {
  if (useDeletion.getState().hiddenIds.includes(id)) return;
  let isSettled = false;

  async function settle(isDeleted: boolean): Promise<void> {
    if (isSettled) return;
    isSettled = true;
    clearTimeout(timer);
    leaving.remove();
    if (isDeleted) await attempt(t('library.couldNotDelete'), () => deleteForGood(id));
    setHidden(id, false);
  }

  const timer = setTimeout(() => void settle(true), UNDO_MS);
  // Timers stop in the background, and the app may not come back.
  const leaving = AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    hideToast();
    void settle(true);
  });
  setHidden(id, true);
  showToast(t('library.deleted', { name }), {
    action: { label: t('common.undo'), onPress: () => void settle(false) },
  });
}
