import { jobsApi } from '#common/api/jobs.js';
import * as controller from '../controllers/jobs.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(jobsApi, controller);
