import { Directory, Paths } from 'expo-file-system';

/** Where a file waits for the share sheet, which may read it after it has closed. */
export const sharedFolder = () => new Directory(Paths.cache, 'shared');
