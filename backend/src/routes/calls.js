import { callsApi } from '#common/api/calls.js';
import * as controller from '../controllers/calls.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(callsApi, controller);
