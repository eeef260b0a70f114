export { actionOfLink } from './services/actionLinks.utils';
export { createLiveStatus } from './services/liveStatus.service';
export { createLocalLiveStatus } from './services/localLiveStatus.service';
export { systemSurfaces } from './services/surfaces.service';
export { onSystemAction } from './services/systemActions.service';
