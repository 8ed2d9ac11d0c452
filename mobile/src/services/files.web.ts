import { getDocumentAsync } from 'expo-document-picker';
import type { OutgoingFile, PickedFile } from './files';

const DOWNLOAD_GRACE_MS = 60_000;

/** A browser has no share sheet for files, so this downloads. */
export async function shareFile({ name, mimeType, bytes }: OutgoingFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  return {
    name: file.name,
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

/** A browser keeps no copy of either. */
export async function eraseFiles() {}
