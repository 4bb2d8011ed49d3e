import { Directory, Paths } from 'expo-file-system';

/** Where a file waits for the share sheet, which may read it after it has closed. */
export const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Removes the readable copies that sharing and the document picker leave in the cache. */
export function removeFileCopies() {
  for (const folder of [sharedFolder(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
}
