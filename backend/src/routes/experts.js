import { expertsApi } from '#common/api/experts.js';
import * as controller from '../controllers/experts.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(expertsApi, controller);
