import { safetyApi } from '#common/api/safety.js';
import * as controller from '../controllers/safety.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(safetyApi, controller);
