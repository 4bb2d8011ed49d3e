import { accountApi } from '#common/api/account.js';
import * as controller from '../controllers/account.js';
import { bindRoutes } from '../middleware/bindRoutes.js';
import { limitAccount } from '../middleware/rateLimits.js';

const EXPORTS_A_MINUTE = 3;

export default bindRoutes(accountApi, controller, {
  exportMyData: [limitAccount(EXPORTS_A_MINUTE)],
});
