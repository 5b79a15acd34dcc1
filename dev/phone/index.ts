import { registerRootComponent } from 'expo';

import { PhoneRoot } from './PhoneRoot';

registerRootComponent(PhoneRoot);
