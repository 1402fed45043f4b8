import { expect, it } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { everyDay } from '../domain/insights/forecast';
import { DayChart } from './DayChart';

it('draws its bars natively on an axis from zero, however high the lowest day is', async () => {
  const days = everyDay([], '2027-01-15').map(({ day }, index) => ({ day, value: 900 + index }));
  render(<DayChart label="Caps used" days={days} valueText={(value) => `${value} pcs`} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 600 } } });
  await screen.findByLabelText('Caps used', {}, { timeout: 60_000 });
  const labels = screen.root.findAll((node) => typeof node.props.content === 'string');
  expect(labels.map((node) => node.props.content)).toEqual(expect.arrayContaining(['0 pcs', 'Dec 19']));
}, 90_000);
