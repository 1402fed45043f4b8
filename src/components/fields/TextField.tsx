import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '../../design/theme';
import { space } from '../../design/tokens';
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
  ...input
}: TextFieldProps): ReactElement {
  const field = useFieldStyles();
  return (
    <Field label={label} bare={bare} hint={hint} error={error}>
      <View>
        <TextInput
          autoComplete="off"
          autoCorrect={false}
          {...input}
          aria-label={label}
          onChangeText={onChange}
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

export function SearchField(props: TextFieldProps): ReactElement {
  const glass = <Icon name="search" tone="quiet" size={18} />;
  return <TextField bare placeholder={props.label} enterKeyHint="search" prefix={glass} {...props} />;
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
