import './device';

import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking, Share } from 'react-native';

import { App } from '../../App';
import { useDeviceSettings } from '../../src/context/deviceSettings';
import { pairPhone } from '../../src/services/phone/pairing';
import { acceptReport, takeProgress } from '../../src/services/phone/receiving';
import { sendRun } from '../../src/services/phone/sending';
import { FRAME_LENGTHS, framesOf } from '../../src/services/phone/wire/frames';
import { runDetail } from '../../src/services/runs/sheets';
import { DRIVER, testStation } from '../support/station';
import { closeDatabases } from './doubles/sqlite';

jest.mock('expo-camera', () => ({
  CameraView: (props: object) => require('react').createElement('CameraView', { ...props, testID: 'camera' }),
  Camera: { requestCameraPermissionsAsync: jest.fn() },
}));

const consoleError = jest.spyOn(console, 'error');
const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
const allowCamera = (granted: boolean) =>
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-15T09:00:00+08:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  useDeviceSettings.setState(useDeviceSettings.getInitialState(), true);
});
afterEach(() => void jest.clearAllTimers());

/** Longer than the pause after a tap. */
async function settle() {
  for (let round = 0; round < 12; round++) await act(() => jest.advanceTimersByTimeAsync(50));
}

async function launch() {
  render(<App />);
  await settle();
}

async function tap(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

async function film(...frames: string[]) {
  for (const data of frames) fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });
  await settle();
}

const lastShared = () => (share.mock.lastCall![0] as { message: string }).message;

it('pairs, takes a run, starts again after a kill, and hands the run back', async () => {
  const tablet = await testStation();
  const runId = await tablet.plan([await tablet.order(await tablet.addCustomer('Niña'), 3)]);
  allowCamera(true);
  await launch();
  await tap('phone-setup');
  await film('https://example.com');
  expect(screen.getByTestId('code-error')).toHaveTextContent(/not a code from this app/);
  await film(...framesOf(await tablet.call(pairPhone, DRIVER), FRAME_LENGTHS.toPhone));

  await tap('phone-scan');
  const [first, ...rest] = framesOf(await tablet.call(sendRun, runId), 100).reverse();
  await film(first!, first!);
  expect(screen.getByTestId('code-parts')).toHaveTextContent(`1 of ${rest.length + 1} parts read`);
  await film(...rest);
  expect(screen.getByTestId('stop-name')).toHaveTextContent('Niña');
  await tap('stop-delivered');

  // The device's settings are lost with it, so nothing remembers who was signed in.
  screen.unmount();
  closeDatabases();
  useDeviceSettings.setState({ lastProfileId: undefined });
  await launch();
  await tap('phone-progress');
  expect(await tablet.call(takeProgress, lastShared())).toMatchObject({ delivered: 1, total: 1 });
  await tap('phone-report');
  expect(screen.getByTestId('code-frame')).toBeTruthy();
  await tap('code-text');
  await tablet.call(acceptReport, { text: lastShared() });
  expect((await tablet.call(runDetail, runId)).progress.cashCentavos).toBe(7500);
  expect(consoleError.mock.calls).toEqual([]);
});

it('explains a refused camera, and offers the settings but no text for pairing', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  allowCamera(false);
  await launch();
  await tap('phone-setup');
  expect(screen.getByTestId('camera-refused')).toHaveTextContent(/Pairing needs it/);
  expect(screen.queryByTestId('code-pasted')).toBeNull();
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
  allowCamera(true);
  await tap('code-camera');
  expect(screen.getByTestId('camera')).toBeTruthy();
});
