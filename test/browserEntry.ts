import { createBrowserAppProps } from '../dev/browser/browserAppProps';
import { startApp } from '../src/app/startApp';
import { addStandIns } from './testApp/addStandIns';

startApp(addStandIns(createBrowserAppProps(), async (uri) => (await fetch(uri)).bytes()));
