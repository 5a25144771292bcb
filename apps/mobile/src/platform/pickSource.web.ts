import { getDocumentAsync } from 'expo-document-picker';

export async function pickSource() {
  const { file, uri = '' } = (await getDocumentAsync({ base64: false })).assets?.[0] ?? {};
  URL.revokeObjectURL(uri);
  return (
    file && {
      name: file.name,
      size: file.size,
      read: async (start: number, length: number) =>
        new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
      discard() {},
    }
  );
}
