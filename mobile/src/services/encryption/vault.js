import AsyncStorage from '@react-native-async-storage/async-storage';
import { lockForDevice, unlockForDevice } from './index';

// One operation at a time, so that a removal cannot overtake the write before it.
let last = Promise.resolve();

function inTurn(operation) {
  const result = last.then(operation);
  last = result.catch(() => {});
  return result;
}

/** An account's values in AsyncStorage, encrypted under its keys on this device. */
export function vaultOf(userId) {
  const prefix = `vault:${userId}:`;

  async function read(name) {
    const text = await AsyncStorage.getItem(prefix + name);
    return text && unlockForDevice(userId, name, text);
  }

  const write = async (name, value) =>
    AsyncStorage.setItem(prefix + name, await lockForDevice(userId, name, value));

  const namesFrom = async (start) =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(prefix + start))
      .map((key) => key.slice(prefix.length));

  return {
    read: (name) => inTurn(() => read(name)),
    write: (name, value) => inTurn(() => write(name, value)),
    update: (name, change) =>
      inTurn(async () => {
        const before = await read(name);
        const value = change(before);
        if (value !== before) await write(name, value);
        return value;
      }),
    readAll: (start) =>
      inTurn(async () => (await Promise.all((await namesFrom(start)).map(read))).filter(Boolean)),
    removeAll: (start) =>
      inTurn(async () => {
        for (const name of await namesFrom(start)) await AsyncStorage.removeItem(prefix + name);
      }),
  };
}
