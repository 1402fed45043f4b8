import { fireEvent, render, screen } from '@testing-library/react-native';

// Loaded here, so that compiling reanimated does not count against the test's time.
import './DragList';
import { ReorderList } from './ReorderList';

const STOPS = ['Ana', 'Ben', 'Cora'].map((title) => ({ id: title, title }));

it('moves a stop by its arrows, but not past either end', async () => {
  const onMove = jest.fn();
  render(<ReorderList items={STOPS} onMove={onMove} />);
  await screen.findByText('3. Cora', {}, { timeout: 20_000 });
  for (const name of ['Move Ana up', 'Move Cora down', 'Move Ana down', 'Move Cora up']) {
    fireEvent.press(screen.getByRole('button', { name }));
  }
  expect(onMove.mock.calls).toEqual([
    [0, 1],
    [2, 1],
  ]);
}, 30_000);
