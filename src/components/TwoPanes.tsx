import { useState, type ReactElement, type ReactNode } from 'react';

import { useWindowSize } from '../design/windowSize';
import { Stack } from './Layout';
import { Pills } from './Pills';
import { unseen } from './presence';
import { Text } from './Text';

interface Pane {
  label: string;
  content: ReactNode;
}

/** Two parts that each scroll by themselves: side by side on a tablet, and one at a time on a phone. */
export function TwoPanes({ label, panes }: { label: string; panes: [Pane, Pane] }): ReactElement {
  const { wide } = useWindowSize();
  const [shown, setShown] = useState(0);
  const options = panes.map((pane, value) => ({ value, label: pane.label, testID: `pane-${value}` }));
  const isHidden = (index: number): boolean => !wide && index !== shown;
  return (
    <Stack fill gap={wide ? 'xl' : 'md'} style={wide && { flexDirection: 'row' }}>
      {!wide && <Pills label={label} options={options} value={shown} onChange={setShown} />}
      {panes.map((pane, index) => (
        // Hidden, not removed, so that its fields keep their text and their checks.
        <Stack
          key={index}
          fill
          aria-hidden={isHidden(index)}
          style={isHidden(index) && [unseen.aside, unseen.covered]}
        >
          {wide && (
            <Text look="heading" role="heading" aria-level={2} style={{ flexShrink: 0 }}>
              {pane.label}
            </Text>
          )}
          {pane.content}
        </Stack>
      ))}
    </Stack>
  );
}
