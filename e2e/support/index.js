export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility.js';
export { button } from './button.js';
export { test } from './fixtures.js';
export { DESKTOP, PHONE } from './viewports.js';
