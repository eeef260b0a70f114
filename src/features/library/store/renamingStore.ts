import { create } from 'zustand';

import type { RouteSummary } from '@core/model';

/** In a store, so that opening the dialog does not render the list. */
export const useRenaming = create<{ route: RouteSummary | null }>(() => ({ route: null }));

export const beginRenaming = (route: RouteSummary): void => useRenaming.setState({ route });

export const endRenaming = (): void => useRenaming.setState({ route: null });
