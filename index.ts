import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { deviceServices } from './src/adapters/device-services';
import { createQueryClient } from './src/queries/query-client';

// Android remounts the root when it recreates the Activity. Opening the vault a second time would
// run the launch cleanup under an import or restore that is still in progress.
const queryClient = createQueryClient();

function Root(): ReactElement {
  return createElement(App, { services: deviceServices, queryClient });
}

registerRootComponent(Root);
