export { useHealthAvailable } from './hooks/useHealthAvailable';
export { createLocalHealth } from './services/localHealth.service';
export { systemHealth } from './services/systemHealth.service';
export { enableHealth, recordWorkout } from './services/workout.service';
