import type { ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { DIGIT_WIDTH, font, size, typeScale } from '../../design/tokens';
import { MAX_COUNT, readCount } from '../../domain/quantity';
import { t } from '../../i18n';
import { IconButton } from '../Button';
import { useTypedWork } from '../dialogs/typedWork';
import { Inline } from '../Layout';
import { useFieldStyles } from './Field';

interface StepperProps {
  /** What is counted, for a screen reader. */
  label: string;
  /** As typed, so it may not be a number: read it with readCount. */
  value: string;
  onChange: (text: string) => void;
  /** Takes the place of plain adding and subtracting, which stops at zero. */
  onStep?: (step: 1 | -1) => void;
  /** 48 px in place of 64, where hands are dry or room is short. */
  small?: boolean;
  wrong?: boolean;
  testID?: string;
}

/** The box's width inside its border, and the characters of "99,999". */
const ROOM = size.wetTarget - 8;
const LONGEST = 6;

/** A count with − and +, which can also be typed. */
export function Stepper({
  label,
  value,
  onChange,
  onStep,
  small,
  wrong,
  testID,
}: StepperProps): ReactElement {
  const field = useFieldStyles();
  const count = readCount(value);
  const noteTyping = useTypedWork(value);
  const type = (text: string): void => {
    noteTyping();
    onChange(text);
  };
  const step = (by: 1 | -1): void => {
    noteTyping();
    if (onStep) onStep(by);
    else onChange(String(Math.min(MAX_COUNT, Math.max(0, (count ?? 0) + by))));
  };
  // The digits shrink to fit. A wider box would move + from under the finger.
  const digits = Math.min(value.length, LONGEST) * DIGIT_WIDTH * useWindowDimensions().fontScale;
  const fontSize = Math.min(typeScale[small ? 'body' : 'heading'].fontSize, Math.floor(ROOM / digits));
  const button = { kind: 'tinted', large: !small } as const;
  return (
    <Inline gap="xs">
      <IconButton {...button} icon="minus" label={t('common.fewer', { label })} onPress={() => step(-1)} />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        selectTextOnFocus
        value={value}
        disableFullscreenUI
        onChangeText={type}
        testID={testID}
        style={[
          field.box,
          field.text,
          styles.count,
          !small && styles.large,
          { fontSize },
          (wrong ?? count === undefined) && field.wrong,
        ]}
      />
      <IconButton {...button} icon="plus" label={t('common.more', { label })} onPress={() => step(1)} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  count: {
    width: size.wetTarget,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: font.semibold,
  },
  large: { minHeight: size.wetTarget },
});
