import { meApi } from '#common/api/me.js';
import * as controller from '../controllers/me.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(meApi, controller);
