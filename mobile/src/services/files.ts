import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Its size is known before its bytes are read. */
export interface PickedFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

const OUTGOING = 'outgoing';
/** Where the picker puts its copies. */
const PICKED = 'DocumentPicker';

export async function shareFile({ name, mimeType, bytes }: OutgoingFile) {
  const file = new File(Paths.cache, OUTGOING, name);
  file.create({ overwrite: true, intermediates: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Any type may be picked, because Android's providers disagree on what a CSV file is. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // Android's file is read where it lies, because Expo Go may not read the picker's copy.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory })).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: asset.size ?? file.size, bytes: () => file.bytes() };
}

/** The first release left its exports in the cache itself, among other libraries' files. */
export async function eraseFiles() {
  for (const item of new Directory(Paths.cache).list())
    if ([OUTGOING, PICKED].includes(item.name) || item.name.endsWith('.zip')) item.delete();
}
