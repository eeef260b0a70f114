import { create } from 'zustand';

type RouteSheet = 'places' | 'turns';

/** In a store, so that opening a sheet renders nothing beneath it. */
export const useRouteSheet = create<{ sheet: RouteSheet | null }>(() => ({ sheet: null }));

export const openSheet = (sheet: RouteSheet): void => useRouteSheet.setState({ sheet });

export const closeSheet = (): void => useRouteSheet.setState({ sheet: null });
