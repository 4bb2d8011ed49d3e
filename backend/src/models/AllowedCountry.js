import { defineModel } from '../platform/defineModel.js';

/** The whitelist of countries that earners may live in. The id is the ISO 3166 code. */
export const AllowedCountry = defineModel('AllowedCountry', {});
