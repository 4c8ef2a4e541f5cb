import { createApp } from '@desktide/frontend/app';
import { deviceServices } from '@desktide/frontend/device';
import { registerRootComponent } from 'expo';

registerRootComponent(createApp(deviceServices(process.env.EXPO_PUBLIC_SERVER_URL)));
