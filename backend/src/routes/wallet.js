import { walletApi } from '#common/api/wallet.js';
import * as controller from '../controllers/wallet.js';
import { bindRoutes } from '../middleware/bindRoutes.js';

export default bindRoutes(walletApi, controller);
