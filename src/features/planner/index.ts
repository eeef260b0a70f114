export { ProfilePicker } from './components/ProfilePicker';
export { StopsEditor } from './components/StopsEditor';
export { PlannerScreen } from './screens/PlannerScreen';
export { recalculateReversed } from './services/calculation.service';
export { pinLabel } from './services/points.utils';
export { openRouteLink } from './services/routeLink.service';
export { editRoute, planWith } from './store/draftStore';
