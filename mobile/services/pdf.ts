import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { toast } from './toast';

export interface Pdf {
  name: string;
  content: Uint8Array<ArrayBuffer>;
}

const TYPE = 'application/pdf';

/** The printer and other apps take only a file, whose name people then see. */
function cached({ name, content }: Pdf): string {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

/** Closing one of the system's dialogs is reported as an error with this code. */
function unlessClosed(code: string): (error: { code?: string }) => undefined {
  return (error) => {
    if (error.code !== code) throw error;
  };
}

export async function printPdf(pdf: Pdf): Promise<void> {
  await printAsync({ uri: cached(pdf) }).catch(unlessClosed('ERR_PRINT_INCOMPLETE'));
}

export const SHARE_LABEL = 'Share PDF';

export async function sharePdf(pdf: Pdf): Promise<void> {
  await shareAsync(cached(pdf), { mimeType: TYPE, UTI: 'com.adobe.pdf' });
}

/** iOS saves through its share sheet's "Save to Files". Android's has no such choice. */
export async function savePdf(pdf: Pdf): Promise<void> {
  if (Platform.OS === 'ios') return sharePdf(pdf);
  const folder = await Directory.pickDirectoryAsync().catch(unlessClosed('ERR_PICKER_CANCELLED'));
  if (!folder) return;
  folder.createFile(pdf.name, TYPE).write(pdf.content);
  toast.success(`Saved ${pdf.name}.`);
}
