import { getRandomValues } from 'expo-crypto';

// Hermes has no `crypto`. This function always asks the system, unlike expo-crypto's
// `getRandomBytes`, which may use `Math.random` in development.
globalThis.crypto ??= {};
globalThis.crypto.getRandomValues ??= getRandomValues;
