import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Opens the system's print dialog for an HTML page. */
export function printPage(html: string): Promise<void> {
  return printAsync({ html });
}

/** Opens the share sheet with the page as a PDF. A browser has none: its print dialog saves one. */
export const sharePdf: ((html: string, fileName: string) => Promise<void>) | undefined = async (
  html,
  fileName,
) => {
  const { uri } = await printToFileAsync({ html });
  const named = new File(Paths.cache, fileName);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};
