export { PlannerScreen } from './screens/PlannerScreen';
