import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createPlatformServices } from './src/platform';

const services = createPlatformServices();

registerRootComponent(() => createElement(App, { services }));
