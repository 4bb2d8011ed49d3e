import { setStringAsync } from 'expo-clipboard';
import { Button, toast } from '@/components/ui';

export function CopyButton({ text, ...props }) {
  const copy = async () => (await setStringAsync(text)) && toast('Copied');
  return <Button variant="secondary" icon="copy-outline" title="Copy" onPress={copy} {...props} />;
}
