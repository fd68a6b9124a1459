import { registerRootComponent } from 'expo';

import { Chalkline } from '@/chalkline';

import { browser } from './stand-ins/browser';

registerRootComponent(() => <Chalkline device={browser} />);
