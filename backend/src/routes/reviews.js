import { reviewsApi } from '#common/api/reviews.js';
import * as controller from '../controllers/reviews.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(reviewsApi, controller);
