import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Button } from '@/components/ui';

/** It reports on its own face, since a toast would be hidden behind a dialog. */
export function CopyButton({ text, title = 'Copy', ...props }) {
  const [last, setLast] = useState(null);
  const copy = async () => setLast({ text, isCopied: await setStringAsync(text) });
  const outcome = last?.text === text && (last.isCopied ? 'Copied' : 'Select the text to copy it');
  return (
    <Button
      variant="secondary"
      icon={outcome === 'Copied' ? 'checkmark' : 'copy-outline'}
      title={outcome || title}
      onPress={copy}
      {...props}
    />
  );
}
