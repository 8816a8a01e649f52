import { startApp } from '@/app/startApp';
import { createPhoneDevice } from '@/platform/device';

startApp(createPhoneDevice());
