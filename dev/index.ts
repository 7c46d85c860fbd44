import { startApp } from '../src/app/startApp';
import { createPhoneAppProps } from './phone/phoneAppProps';

startApp(createPhoneAppProps());
