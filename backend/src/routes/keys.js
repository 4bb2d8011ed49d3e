import { keysApi } from '#common/api/keys.js';
import * as controller from '../controllers/keys.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(keysApi, controller);
