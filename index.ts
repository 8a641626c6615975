import { registerRootComponent } from 'expo';
import { createApp } from '@/app/create-app';
import { runBackgroundWork } from '@/app/run-background-work';
import { createPlatformServices } from '@/platform';
import { registerBackgroundTask } from '@/platform/background-task';

const services = createPlatformServices();
registerBackgroundTask(() => runBackgroundWork(services));
registerRootComponent(createApp(services));
