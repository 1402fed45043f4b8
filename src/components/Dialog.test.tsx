import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Dimensions, Modal, TextInput } from 'react-native';

import { Dialog } from './Dialog';
import { DialogHost } from './dialogs/DialogHost';
import { ErrorBoundary } from './ErrorBoundary';
import { PickerField } from './fields/PickerField';
import { Stepper } from './fields/Stepper';
import { SearchField, TextField } from './fields/TextField';
import { SplitPage } from './Page';
import { Presence } from './presence';
import { Text } from './Text';

// An icon draws again when its font arrives, which is after these tests have ended.
jest.mock('./Icon', () => ({ Icon: () => null, IconSquare: () => null }));

const withHost = (children: ReactNode) => (
  <>
    {children}
    <DialogHost />
  </>
);
const pressBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const resize = (width: number, height: number) =>
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width, height } }));

function Form({ onClose = () => undefined }: { onClose?: () => void }) {
  const [[note, search, count], setTyped] = useState(['', '', '1']);
  return (
    <Dialog title="Form" onClose={onClose}>
      <TextField
        label="Note"
        autoFocus
        value={note!}
        onChange={(text) => setTyped([text, search!, count!])}
      />
      <SearchField label="Find" value={search!} onChange={(text) => setTyped([note!, text, count!])} />
      <Stepper label="Count" value={count!} onChange={(text) => setTyped([note!, search!, text])} />
    </Dialog>
  );
}

afterEach(() => void jest.clearAllMocks());

describe('typed work', () => {
  it('is dropped by Back only after a question', () => {
    const onClose = jest.fn();
    render(withHost(<Form onClose={onClose} />));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Gate is blue');
    pressBack();
    expect(screen.getByText('Discard what you typed?')).toBeTruthy();
    pressBack();
    expect(screen.getByLabelText('Note').props.value).toBe('Gate is blue');
    expect(onClose).not.toHaveBeenCalled();
    press('Close');
    press('Discard');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('is neither a search nor a change that was taken back', () => {
    const onClose = jest.fn();
    render(withHost(<Form onClose={onClose} />));
    fireEvent.changeText(screen.getByLabelText('Find'), 'Ana');
    press('One more: Count');
    pressBack();
    press('Keep editing');
    press('One fewer: Count');
    pressBack();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('outlasts a turn that would remove its side panel', () => {
    resize(1280, 800);
    const page = (detail: ReactNode) => withHost(<SplitPage title="Page" list={null} detail={detail} />);
    render(page(<Form />));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Gate is blue');
    resize(600, 1007);
    expect(screen.getByLabelText('Note').props.value).toBe('Gate is blue');
    screen.rerender(page(<Text>Side panel</Text>));
    expect(screen.queryByText('Side panel')).toBeNull();
  });

  it('waits out of sight for its screen, where an untouched dialog closes', () => {
    const [typed, untouched] = [jest.fn(), jest.fn()];
    const on = (presence: 'shown' | 'covered') =>
      withHost(
        <Presence value={presence}>
          <Dialog title="Question" onClose={untouched} />
          <Form onClose={typed} />
        </Presence>,
      );
    render(on('shown'));
    fireEvent.changeText(screen.getByLabelText('Note'), 'Gate is blue');
    screen.rerender(on('covered'));
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    expect([typed.mock.calls.length, untouched.mock.calls.length]).toEqual([0, 1]);
    screen.rerender(on('shown'));
    expect(screen.getByLabelText('Note').props.value).toBe('Gate is blue');
  });
});

describe('the stack', () => {
  const Station = createContext('none');
  const StationName = () => <Text>{useContext(Station)}</Text>;

  it("keeps nested and following dialogs in one Modal, with their screen's contexts", () => {
    const nested = (name: string) => (
      <Station value={name}>
        <Dialog title="Profiles" onClose={jest.fn()}>
          <Dialog title="PIN" onClose={jest.fn()}>
            <StationName />
          </Dialog>
        </Dialog>
      </Station>
    );
    render(withHost(nested('Tubig')));
    const modal = screen.UNSAFE_getByType(Modal).instance;
    expect(screen.queryByText('Profiles')).toBeNull();
    screen.rerender(withHost(nested('Tubig ni Niña')));
    expect(screen.getByText('Tubig ni Niña')).toBeTruthy();
    screen.rerender(withHost(<Dialog title="Recovery code" onClose={jest.fn()} />));
    expect(screen.getByText('Recovery code')).toBeTruthy();
    expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
  });

  it('focuses a field only once the Modal has shown', () => {
    render(withHost(<Form />));
    const { focus } = screen.UNSAFE_getAllByType(TextInput)[0]!.instance;
    expect(focus).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    expect(focus).toHaveBeenCalledTimes(1);
  });

  it("hands a fault in a dialog to its screen's boundary", () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const onFault = jest.fn();
    const Broken = () => {
      throw new Error('Broken');
    };
    render(
      withHost(
        <ErrorBoundary onFault={onFault}>
          <Dialog title="Form" onClose={jest.fn()}>
            <Broken />
          </Dialog>
        </ErrorBoundary>,
      ),
    );
    quiet.mockRestore();
    expect(onFault).toHaveBeenCalledWith('drawing a screen', new Error('Broken'));
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

it("gives the phone's picker its label, and has its error spoken", () => {
  render(
    <PickerField label="Driver" options={[]} value={undefined} onChange={jest.fn()} error="Fill this in" />,
  );
  expect(screen.getByLabelText('Driver')).toBeTruthy();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Driver: Fill this in');
});
