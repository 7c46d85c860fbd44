import { File } from 'expo-file-system';
import { createPhoneAppProps } from '../dev/phone/phoneAppProps';
import { startApp } from '../src/app/startApp';
import { addStandIns } from './testApp/addStandIns';

startApp(addStandIns(createPhoneAppProps(), (uri) => new File(uri).bytes()));
