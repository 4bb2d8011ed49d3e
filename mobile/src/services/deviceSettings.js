import { Linking, Platform } from 'react-native';
import { toast } from './toast';

/** Leads to where a permission can be granted. A page cannot open a browser's settings. */
export function openDeviceSettings() {
  if (Platform.OS !== 'web') return Linking.openSettings();
  toast("Open the site settings beside your browser's address bar, allow access, then reload.");
}
