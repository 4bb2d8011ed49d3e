import { systemApi } from '#common/api/system.js';
import * as controller from '../controllers/system.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(systemApi, controller);
