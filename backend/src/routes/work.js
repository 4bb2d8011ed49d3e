import { workApi } from '#common/api/work.js';
import * as controller from '../controllers/work.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(workApi, controller);
