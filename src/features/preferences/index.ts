export { type Measures, measuresIn, useMeasures } from './hooks/useMeasures';
export { changePreferences, loadPreferences, usePreferences } from './store/preferencesStore';
