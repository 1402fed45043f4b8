import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../design/theme';
import { radius, size, space } from '../../design/tokens';
import { t } from '../../i18n';
import type { Option } from '../Pills';
import { Field, useFieldStyles, type FieldProps } from './Field';

export interface PickerFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of many, in the platform's own picker. For a few, Pills take one tap less. */
export function PickerField<Value>({
  options,
  value,
  onChange,
  ...field
}: PickerFieldProps<Value>): ReactElement {
  const shared = useFieldStyles();
  const colors = useColors();
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <Field {...field}>
      <View style={[shared.box, styles.box, field.error ? shared.wrong : null]}>
        <Picker
          // The phone's picker drops aria-label.
          accessibilityLabel={field.label}
          testID={field.testID}
          selectedValue={String(chosen)}
          onValueChange={(index) => {
            const option = options[Number(index)];
            if (option) onChange(option.value);
          }}
          dropdownIconColor={colors.quiet}
          itemStyle={shared.text}
          style={[shared.text, styles.picker, { backgroundColor: colors.card }]}
        >
          {/* Without an item of its own, a value that matches none would show as the first. */}
          {chosen < 0 && <Picker.Item value="-1" label={t('common.choose')} />}
          {options.map((option, index) => (
            <Picker.Item key={index} value={String(index)} label={option.label} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.sm },
  picker: { minHeight: size.target - 2, borderWidth: 0, borderRadius: radius.field },
});
