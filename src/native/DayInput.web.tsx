import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import type { DayInputProps } from './dayInputProps';

const BARE: CSSProperties = { flex: 1, width: '100%', padding: 0, border: 0, background: 'none' };

/** The native date picker draws nothing in a browser, which has its own. */
export function DayInput({ label, value, onChange, latest, testID, ...look }: DayInputProps): ReactElement {
  return (
    <View style={look.boxStyle}>
      <input
        type="date"
        aria-label={label}
        data-testid={testID}
        value={value}
        max={latest ?? '2099-12-31'}
        onChange={(event) => onChange(event.target.value)}
        // onChange skips a day that is entered again unchanged.
        onInput={(event) => onChange(event.currentTarget.value)}
        style={{ ...BARE, ...(look.textStyle as CSSProperties), colorScheme: look.scheme }}
      />
    </View>
  );
}
