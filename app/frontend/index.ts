import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from '@/components/root/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { createStoreBilling } from '@/services/device/storeBilling';

const functionsUrl = z.string().parse(Constants.expoConfig?.extra?.functionsUrl);
const services = createDeviceServices(functionsUrl, createStoreBilling());

registerRootComponent(() => createElement(App, { services }));
