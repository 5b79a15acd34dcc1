import '@expo/metro-runtime';

import { launchApp } from './launch-app';
import { showPreviewPage } from './panel/PreviewPage';

const parameters = new URLSearchParams(location.search);
const isFrameless = parameters.get('frame') === 'none';
parameters.delete('frame');

// The parameters apply once. Left in the address, a scenario would erase the data on every reload.
history.replaceState(null, '', isFrameless ? '?frame=none' : location.pathname);

if (isFrameless) void launchApp(parameters);
else showPreviewPage(parameters);
