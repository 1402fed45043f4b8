import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '../../design/theme';
import { space } from '../../design/tokens';
import { useAutoFocus } from '../dialogs/focus';
import { ChangedFields, useTypedWork } from '../dialogs/typedWork';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  /** Inside the box, at the left. */
  prefix?: ReactNode;
}

export function TextField({
  label,
  bare,
  hint,
  error,
  onChange,
  prefix,
  style,
  autoFocus,
  ...input
}: TextFieldProps): ReactElement {
  const field = useFieldStyles();
  const box = useRef<TextInput>(null);
  const noteTyping = useTypedWork(input.value);
  useAutoFocus(autoFocus, () => box.current?.focus());
  return (
    <Field label={label} bare={bare} hint={hint} error={error}>
      <View>
        <TextInput
          autoComplete="off"
          autoCorrect={false}
          // In landscape Android would otherwise cover the whole form with an editor of its own.
          disableFullscreenUI
          {...input}
          ref={box}
          aria-label={label}
          onChangeText={(text) => {
            noteTyping();
            onChange(text);
          }}
          placeholderTextColor={useColors().quiet}
          style={[field.box, field.text, prefix ? styles.prefixed : null, error ? field.wrong : null, style]}
        />
        {prefix ? <View style={styles.prefix}>{prefix}</View> : null}
      </View>
    </Field>
  );
}

/** The decimal pad lets any character through, so what is typed is always checked by readPesos. */
export function PesoField(props: TextFieldProps): ReactElement {
  const sign = (
    <Text aria-hidden tone="quiet">
      ₱
    </Text>
  );
  return <TextField inputMode="decimal" selectTextOnFocus prefix={sign} {...props} />;
}

/** What is searched for is not typed work, so its dialog closes with no question. */
export function SearchField(props: TextFieldProps): ReactElement {
  const glass = <Icon name="search" tone="quiet" size={18} />;
  return (
    <ChangedFields value={undefined}>
      <TextField bare placeholder={props.label} enterKeyHint="search" prefix={glass} {...props} />
    </ChangedFields>
  );
}

const styles = StyleSheet.create({
  prefixed: { paddingLeft: 36 },
  prefix: {
    position: 'absolute',
    left: space.md,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
