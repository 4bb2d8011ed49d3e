import { Platform, Share } from 'react-native';
import { serverUrl } from '../api';
import { toast } from '../toast';

/** Opens a phone's share sheet with the profile's link; a browser copies the link. */
export async function shareProfile({ id, displayName }) {
  const url = serverUrl(`/expert/${id}`);
  if (Platform.OS !== 'web') return Share.share({ message: `${displayName}: ${url}` });
  const { setStringAsync } = await import('expo-clipboard');
  toast((await setStringAsync(url)) ? 'Link copied' : `Copy this link: ${url}`);
}
