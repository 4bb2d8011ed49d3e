import { earnerApi, MAX_PHOTO_BYTES } from '#common/api/earner.js';
import * as controller from '../controllers/earner.js';
import { bindRoutes } from '../middleware/bindRoutes.js';
import { singleFile } from '../middleware/fileUpload.js';
import { limitAccount } from '../middleware/rateLimits.js';

const PHOTOS_PER_MINUTE = 20;

export default bindRoutes(earnerApi, controller, {
  uploadPhoto: [limitAccount(PHOTOS_PER_MINUTE), singleFile('photo', MAX_PHOTO_BYTES)],
});
