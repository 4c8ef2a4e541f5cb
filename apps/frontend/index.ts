import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { deviceServices } from './deviceServices';

registerRootComponent(createApp(deviceServices(process.env.EXPO_PUBLIC_SERVER_URL)));
