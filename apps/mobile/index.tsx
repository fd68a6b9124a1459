import { registerRootComponent } from 'expo';

import { Chalkline } from '@/chalkline';
import { phone } from '@/device/phone';

registerRootComponent(() => <Chalkline device={phone} />);
