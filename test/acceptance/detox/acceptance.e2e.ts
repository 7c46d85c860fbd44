/// <reference types="jest" />
import { ACCEPTANCE_CHECKS } from '../checks';
import { detoxDriver } from './detoxDriver';

for (const [title, runCheck] of Object.entries(ACCEPTANCE_CHECKS)) {
  test(title, () => runCheck(detoxDriver));
}
