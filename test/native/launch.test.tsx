import './device';

import { afterEach, expect, it, jest } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { databases } from '../../src/native/database';
import { LEDGER } from '../../src/services/backup/ledgerFile/databases';

afterEach(() => {
  jest.clearAllTimers();
});

it('opens the ledger once when Android mounts the app again', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const open = jest.spyOn(databases, 'open');
  for (let mount = 0; mount < 2; mount++) {
    render(<App />);
    await screen.findByTestId('station-name', {}, { timeout: 5000 });
    screen.unmount();
  }
  expect(open.mock.calls).toEqual([[LEDGER]]);
}, 120_000);
