import { create } from 'zustand';

// React Native for Web reads its query on every render, after which Chromium no longer reports the change.
const query = matchMedia('(prefers-color-scheme: dark)');
const useScheme = create(() => ({ isDark: query.matches }));
query.addEventListener('change', ({ matches }) => useScheme.setState({ isDark: matches }));

export const useIsDark = (): boolean => useScheme(({ isDark }) => isDark);
