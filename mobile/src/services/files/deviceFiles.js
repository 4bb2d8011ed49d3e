import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function pickFile({ type = '*/*' } = {}) {
  const { assets } = await getDocumentAsync({ type });
  if (!assets) return null;
  const [{ uri, name, size, mimeType = 'application/octet-stream' }] = assets;
  const file = new File(uri);
  return {
    name,
    size,
    type: mimeType,
    formPart: { uri, name, type: mimeType },
    bytes: () => file.bytes(),
    text: () => file.text(),
  };
}

export async function saveFile({ name, type, content }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: type });
}
