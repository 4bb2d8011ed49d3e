import { Directory, Paths } from 'expo-file-system';
import { sharedFolder } from './sharedFolder';

/** Removes the readable copies that sharing and the document picker leave in the cache. */
export function removeFileCopies() {
  for (const folder of [sharedFolder(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
}
