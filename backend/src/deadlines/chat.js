import { ChatFile } from '../models/ChatFile.js';
import { MINUTE } from '../platform/clock.js';
import { dropUnsentFile } from '../services/chat/files.js';

export default [
  {
    name: 'Drop files that no message carried',
    model: ChatFile,
    field: 'expiresAt',
    everyMs: 10 * MINUTE,
    handle: dropUnsentFile,
  },
];
