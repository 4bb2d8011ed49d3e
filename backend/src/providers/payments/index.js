import { pathToFileURL } from 'node:url';
import { settings } from '../../config/settings.js';
import { StartupError } from '../../platform/errors.js';
import { testProvider } from './testProvider.js';

let provider;

export const payments = () => provider;

export const usesTestMoney = () => provider === testProvider;

export async function loadPaymentProvider() {
  const file = settings.PAYMENT_PROVIDER;
  try {
    provider = file ? (await import(pathToFileURL(file).href)).default : testProvider;
  } catch (error) {
    throw new StartupError(`Cannot load PAYMENT_PROVIDER: ${error.message}`);
  }
}
