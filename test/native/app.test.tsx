import './device';

import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { readFileSync, writeFileSync } from 'node:fs';
import { ActivityIndicator, Dimensions, Linking } from 'react-native';

import { App } from '../../App';
import { useDeviceSettings } from '../../src/context/deviceSettings';
import { t } from '../../src/i18n';
import { SCREENS } from '../../src/navigation/screens';
import { overview } from '../../src/services/insights/dashboard';
import { openSample } from '../../src/services/station/sample';
import { startLedger } from '../../src/startup';
import { Directory, File, Paths } from './doubles/fileSystem';
import { closeDatabases } from './doubles/sqlite';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
}));

const OWNER = 1;
const consoleError = jest.spyOn(console, 'error');

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-15T15:00:00+08:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  consoleError.mockClear();
});
afterEach(() => {
  jest.clearAllTimers();
});

let sampleFiles: { name: string; bytes: Buffer }[] | undefined;

/** Leaves the sample station on the device, last used by its owner. It is built once and then copied. */
async function installSample() {
  const folder = new Directory(Paths.document, 'SQLite');
  if (!sampleFiles) {
    await (await startLedger()).call(openSample, undefined);
    closeDatabases();
    sampleFiles = folder.list().map(({ name, path }) => ({ name, bytes: readFileSync(path) }));
  }
  folder.create({ idempotent: true });
  for (const { name, bytes } of sampleFiles) writeFileSync(new File(folder, name).path, bytes);
  useDeviceSettings.setState({ ...useDeviceSettings.getInitialState(), lastProfileId: OWNER });
}

/** Lets reads, first-use imports and list layout finish. Each round may start the next. */
async function settle() {
  for (let round = 0; round < 8; round++) await act(() => jest.advanceTimersByTimeAsync(20));
}

async function launch(path: string) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`waterstation://${path}`);
  render(<App />);
  await settle();
}

async function tap(testID: string) {
  fireEvent.press(screen.getAllByTestId(testID)[0]!);
  await settle();
}

describe.each([
  ['tablet', { width: 1280, height: 800 }],
  ['phone', { width: 390, height: 844 }],
])('on a %s', (_, size) => {
  beforeEach(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...size } }));

  it.each(Object.entries(SCREENS))('%s is drawn from the sample station', async (_, route) => {
    await installSample();
    await launch(route.path.replace(/:\w+/g, '1'));

    // The Dashboard underneath reads nothing until it is uncovered, so it keeps its spinner.
    const opened = within(screen.UNSAFE_getByType(route.container() as never));
    expect(opened.UNSAFE_queryAllByType(ActivityIndicator).length).toBe(0);
    expect(screen.queryByText(t('common.notRead'))).toBeNull();
    expect(consoleError).not.toHaveBeenCalled();
  });

  it('first launch sets up a station and opens its Dashboard', async () => {
    await launch('');
    fireEvent.changeText(screen.getByTestId('station-name'), 'Tubig ni Niña');
    await settle();
    await tap('setup-save');

    expect(screen.UNSAFE_queryAllByType(SCREENS.Dashboard.container())).toHaveLength(1);
    expect(consoleError).not.toHaveBeenCalled();
  });

  it('a sale is confirmed by touch, and is in the ledger after a restart', async () => {
    const salesToday = async () => {
      closeDatabases();
      const gate = await startLedger();
      await gate.signIn({ profileId: OWNER });
      return (await gate.call(overview, undefined)).salesToday.centavos;
    };
    await installSample();
    const before = await salesToday();
    jest.mocked(notificationAsync).mockClear();

    await launch('quick-order');
    for (const control of ['product-tile', 'quantity-3', 'order-save']) await tap(control);
    screen.unmount();

    expect((await salesToday()) - before).toBe(3 * 2500);
    expect(notificationAsync).toHaveBeenCalledTimes(1);
    expect(consoleError).not.toHaveBeenCalled();
  });
});
