import { registerRootComponent } from 'expo';

import { launch } from '@bootstrap/launch';

import { App } from './App';

// Outside React, because the system may load this file for a background task and mount nothing.
launch();
registerRootComponent(App);
