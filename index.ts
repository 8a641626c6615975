import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';
import { createPlatformServices } from '@/platform';

registerRootComponent(createApp(createPlatformServices()));
