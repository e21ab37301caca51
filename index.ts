import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createPlatformServices } from './src/platform';
import { getRuntime } from './src/shell/runtime';

const services = createPlatformServices();

// Registers the location task and the notification actions, which the system can run without React.
getRuntime(services);

registerRootComponent(() => createElement(App, { services }));
