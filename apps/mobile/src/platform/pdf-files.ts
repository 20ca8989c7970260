/** The phone's viewer, printer and share sheet all want a file, so they get a temporary one. */
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'pdf');

export function temporaryPdf(bytes: Uint8Array, filename: string): string {
  const file = new File(folder(), filename);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

export async function removeTemporaryPdfs(): Promise<void> {
  if (folder().exists) folder().delete();
}

export const canPrint = (): boolean => true;
export const canShare = (): boolean => true;

export async function printPdf(bytes: Uint8Array, filename: string): Promise<void> {
  try {
    await printAsync({ uri: temporaryPdf(bytes, filename) });
  } catch (error) {
    // This is how iOS reports that its print dialog was closed.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePdf(bytes: Uint8Array, filename: string): Promise<void> {
  await shareAsync(temporaryPdf(bytes, filename), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
