// A phone's bundle holds the ciphers already. See firstKey.web.js.
export { publishDeviceKey as publishFirstKey } from './index';
