import { defineModel, required } from '../platform/defineModel.js';

/** Stands in for `APP_SECRET` in local mode, so that sign-ins outlive a restart. */
export const LocalSecret = defineModel('LocalSecret', { value: required(String) });
