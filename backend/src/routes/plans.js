import { plansApi } from '#common/api/plans.js';
import * as controller from '../controllers/plans.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(plansApi, controller);
