import { checkHealth } from '../services/system/health.js';
import { describeApi } from '../services/system/openApi.js';

export const getHealth = () => checkHealth();

export const getOpenApi = () => describeApi();
