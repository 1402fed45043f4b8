import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import OtpInput from 'react-native-otp-textinput';

import { useColors } from '../../design/theme';
import { space } from '../../design/tokens';
import { PIN_LENGTH } from '../../domain/people/pins';
import { useAutoFocus } from '../dialogs/focus';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface PinFieldProps extends FieldProps {
  onChange: (pin: string) => void;
  autoFocus?: boolean;
}

/** Four masked digits, with the test ids `<testID>-0` to `-3`. It keeps its own text: a new `key` empties it. */
export function PinField({ onChange, autoFocus, testID = 'pin', ...field }: PinFieldProps): ReactElement {
  const shared = useFieldStyles();
  const colors = useColors();
  const cells = useRef<OtpInput>(null);
  const typed = useRef('');
  useAutoFocus(autoFocus, () => cells.current?.inputs[0]?.focus());

  const changed = (text: string): void => {
    const digits = text.replace(/\D/g, '');
    if (digits !== text) return cells.current?.setValue(digits);
    if (digits.length < PIN_LENGTH) cells.current?.inputs[digits.length]?.focus();
    if (digits === typed.current) return;
    typed.current = digits;
    onChange(digits);
  };

  return (
    <Field {...field}>
      <OtpInput
        ref={cells}
        aria-label={field.label}
        inputCount={PIN_LENGTH}
        keyboardType="number-pad"
        autoComplete="off"
        secureTextEntry
        testIDPrefix={`${testID}-`}
        handleTextChange={changed}
        // Replaces the library's own handler, which throws on Backspace after a skipped cell.
        onKeyPress={({ nativeEvent }) => {
          const inEmptyCell = typed.current.length < PIN_LENGTH;
          if (nativeEvent.key === 'Backspace' && inEmptyCell)
            cells.current?.setValue(typed.current.slice(0, -1));
        }}
        tintColor={colors.primary}
        offTintColor={colors.outline}
        containerStyle={styles.cells}
        textInputStyle={StyleSheet.flatten<TextStyle>([shared.box, shared.text, CELL])}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { justifyContent: 'flex-start', gap: space.sm },
});
const CELL = { width: 56, height: 56, margin: 0, borderBottomWidth: 1, fontSize: 22 };
