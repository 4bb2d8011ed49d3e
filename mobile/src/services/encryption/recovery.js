import { claimKey } from '#common/encryption/identity.js';
import { lockBackup, recoveryIdentity, unlockBackup } from '#common/encryption/recoveryKey.js';
import { api } from '../api';
import { queryClient } from '../queryClient';
import { currentMember } from './member';
import { addReaders, readersOf } from './readers';

/** From now on messages are also sealed for this key, and it unlocks what this device can read. */
export async function adoptRecoveryKey(recoveryKey) {
  const { id } = currentMember();
  const recovery = await recoveryIdentity(recoveryKey);
  const backup = lockBackup(recovery, id, await readersOf(id));
  await addReaders(id, [recovery.reader]);
  await api.put('/keys/recovery', { ...claimKey(recovery, id), backup });
  await queryClient.invalidateQueries({ queryKey: ['memberKeys', id] });
}

export async function recoverHistory(typedKey) {
  const { id } = currentMember();
  const recovery = await recoveryIdentity(typedKey);
  const { backup } = await api.get(`/keys/recovery/${recovery.keyId}`);
  await addReaders(id, [recovery.reader, ...unlockBackup(recovery, id, backup)]);
}
