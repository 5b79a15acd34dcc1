import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { deviceServices } from './src/adapters/device-services';

function Root(): ReactElement {
  return createElement(App, { services: deviceServices });
}

registerRootComponent(Root);
