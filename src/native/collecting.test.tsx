import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { textPhone } from './phoneCall';
import { sharePdf } from './print';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('keeps a whole message in the body of a text', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await textPhone('8123-4567 / 0917 123 4567', 'A&B #1? 100% +₱5\nGCash');
  expect(openURL).toHaveBeenCalledWith(
    'sms:09171234567?body=A%26B%20%231%3F%20100%25%20%2B%E2%82%B15%0AGCash',
  );
});

it('shares a PDF under its own name, also a second time', async () => {
  for (const name of ['first.pdf', 'second.pdf']) {
    const made = new File(Paths.cache, name);
    made.create();
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: made.uri, numberOfPages: 1 });
    await sharePdf?.('<p>Statement</p>', 'statement.pdf');
  }
  const named = new File(Paths.cache, 'statement.pdf');
  expect(named.exists).toBe(true);
  expect(shareAsync).toHaveBeenLastCalledWith(
    named.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
