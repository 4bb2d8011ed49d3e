import { chatApi } from '#common/api/chat.js';
import * as controller from '../controllers/chat.js';
import { bindRoutes } from '../middleware/bindRoutes.js';
import { limitAccount } from '../middleware/rateLimits.js';

const UPLOADS_A_MINUTE = 20;

export default bindRoutes(chatApi, controller, { uploadFile: [limitAccount(UPLOADS_A_MINUTE)] });
