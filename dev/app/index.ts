import { createApp } from '@desktide/frontend/app';
import { deviceServices } from '@desktide/frontend/device';
import { registerRootComponent } from 'expo';
import { createLocalBilling } from './localBilling';

const services = deviceServices(process.env.EXPO_PUBLIC_SERVER_URL);

registerRootComponent(createApp({ ...services, billing: createLocalBilling(services) }));
