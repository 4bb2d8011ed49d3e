export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.js';
export { test } from './fixtures.js';
export { DESKTOP, PHONE } from './viewports.js';
