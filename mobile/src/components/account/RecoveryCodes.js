import { Platform, StyleSheet } from 'react-native';
import { Button, Card, Notice, Row, Text } from '@/components/ui';
import { saveFile } from '@/services/files';
import { CopyButton } from './CopyButton';

export function RecoveryCodes({ codes, onDone }) {
  const content = codes.join('\n');
  const save = () => saveFile({ name: 'recovery-codes.txt', type: 'text/plain', content });
  return (
    <Card title="Your recovery codes">
      <Notice
        tone="warning"
        message="They are shown only now. Each signs you in once if you lose your authenticator."
      />
      <Text selectable testID="recovery-codes" align="center" style={styles.codes}>
        {content}
      </Text>
      <Row>
        <CopyButton grow text={content} />
        <Button grow variant="secondary" icon="download-outline" title="Save" onPress={save} />
      </Row>
      <Button title="I have saved them" onPress={onDone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  codes: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', lineHeight: 26 },
});
