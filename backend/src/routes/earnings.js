import { earningsApi } from '#common/api/earnings.js';
import * as controller from '../controllers/earnings.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(earningsApi, controller);
