import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { ErrorNotice, Icon, Stack, Text, Touchable } from '@/components/ui';
import { saveAttachment } from '@/services/chat/attachments';
import { space, TOUCH_TARGET } from '@/theme';

function sizeText(bytes) {
  if (bytes < 1024) return `${bytes} B`;
  return bytes < 2 ** 20 ? `${Math.round(bytes / 1024)} KB` : `${(bytes / 2 ** 20).toFixed(1)} MB`;
}

export function Attachment({ file }) {
  const save = useMutation({ mutationFn: () => saveAttachment(file) });
  return (
    <Stack gap="xs">
      <Touchable
        label={`Save ${file.name}, ${sizeText(file.size)}`}
        disabled={save.isPending}
        onPress={save.mutate}
        style={styles.file}
      >
        <Icon name="download-outline" size={24} />
        <Stack gap="none" style={styles.fileName}>
          <Text variant="strong">{file.name}</Text>
          <Text variant="caption" tone="secondary">
            {save.isPending ? 'Downloading…' : sizeText(file.size)}
          </Text>
        </Stack>
      </Touchable>
      <ErrorNotice error={save.error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  file: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fileName: { flexShrink: 1 },
});
