import { afterEach, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from '../../src/components/Button';
import { Frame, FrameSlots } from '../../src/components/Frame';
import { GateContext } from '../../src/context/session';
import { useGateAction } from '../../src/context/useCommand';
import type { Gate } from '../../src/services/gate';

jest.mock('../../src/context/faults', () => ({ noteFault: jest.fn() }));

const tap = (name: string, timestamp: number, pageX = 100) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 100, timestamp } });

afterEach(() => void jest.useRealTimers());

it('counts quick taps on one control, and gives none to a control that took its place', () => {
  const pressed: string[] = [];
  const button = (label: string) => <Button label={label} onPress={() => pressed.push(label)} />;
  render(button('More'));
  for (const at of [0, 100, 200]) tap('More', at);
  screen.rerender(button('Fewer'));
  tap('Fewer', 699, 110);
  expect(pressed).toEqual(['More', 'More', 'More']);
  tap('Fewer', 700);
  screen.rerender(button('Elsewhere'));
  tap('Elsewhere', 710, 160);
  expect(pressed.slice(3)).toEqual(['Fewer', 'Elsewhere']);
});

it('shows a save that has to wait, and keeps the taps made meanwhile for after it', async () => {
  jest.useFakeTimers();
  const done: string[] = [];
  const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
  function Counter() {
    const save = useGateAction(() => new Promise((resolve) => setTimeout(resolve, 400)), { instant: true });
    return (
      <>
        <Button label="Save" busy={save.busy} onPress={() => save.run(null, () => done.push('saved'))} />
        <Button label="Add" onPress={() => save.whenIdle(() => done.push('added'))} />
      </>
    );
  }
  render(
    <GateContext value={{} as Gate}>
      <Counter />
    </GateContext>,
  );
  for (const name of ['Save', 'Save', 'Add', 'Add']) fireEvent.press(screen.getByRole('button', { name }));
  await pass(200);
  expect(screen.queryByTestId('working')).toBeNull();
  await pass(100);
  expect(screen.getByTestId('working')).toBeTruthy();
  await pass(200);
  expect(screen.queryByTestId('working')).toBeNull();
  expect(done).toEqual(['saved', 'added', 'added']);
});

it("keeps a page clear of the system's bar, unless the tabs or the keyboard lie there", () => {
  const page = (tabsBelow: boolean) => (
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
      <FrameSlots value={{ tabsBelow }}>
        <Frame title="Page">{null}</Frame>
      </FrameSlots>
    </SafeAreaInsetsContext>
  );
  render(page(true));
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  screen.rerender(page(false));
  expect(screen.root).toHaveStyle({ paddingBottom: 48 });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
