import {
  addBlock,
  describeBlock,
  listBlockedPeople,
  removeBlock,
} from '../services/safety/blocks.js';
import { fileReport } from '../services/safety/reports.js';

export const listBlocks = ({ userId, query }) => listBlockedPeople(userId, query);

export const getBlock = ({ userId, params }) => describeBlock(userId, params.id);

export const blockMember = ({ userId, params }) => addBlock(userId, params.id);

export const unblockMember = ({ userId, params }) => removeBlock(userId, params.id);

export const reportMember = ({ userId, body }) => fileReport(userId, body);
