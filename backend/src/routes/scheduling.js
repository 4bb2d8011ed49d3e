import { schedulingApi } from '#common/api/scheduling.js';
import * as controller from '../controllers/scheduling.js';
import { bindRoutes } from '../middleware/bindRoutes.js';
import { limitAccount } from '../middleware/rateLimits.js';

// The first sends mail, and the second makes the server fetch from elsewhere.
export default bindRoutes(schedulingApi, controller, {
  book: [limitAccount(30)],
  connectAddress: [limitAccount(20)],
});
