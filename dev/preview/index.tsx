import { registerRootComponent } from 'expo';

import { Chalkline } from '@/chalkline';

import './phone-look.css';
import { browser } from './stand-ins/browser';

registerRootComponent(() => <Chalkline device={browser} />);
