import { useEffect, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { isPin } from '../../domain/people/pins';
import { refusalText, t } from '../../i18n';
import { Pills, type PillsProps } from '../Pills';
import { checks, orBlank, type Check } from './checks';
import { DateField, type DateFieldProps } from './DateField';
import { Field } from './Field';
import { PickerField, type PickerFieldProps } from './PickerField';
import { PinField, type PinFieldProps } from './PinField';
import { PesoField, TextField, type TextFieldProps } from './TextField';
import { Toggle, type ToggleProps } from './Toggle';

// The kit's fields, bound to a react-hook-form form. Typed figures stay text until the form is saved.

interface Binding<Form extends FieldValues> {
  control: Control<Form>;
  name: FieldPath<Form>;
  label: string;
  /** May be left blank, and its label says so. */
  optional?: boolean;
  /** Takes the place of the field's usual check. */
  check?: Check;
}

type Bound<Form extends FieldValues, Props> = Binding<Form> & Omit<Props, 'value' | 'onChange' | 'error'>;

interface Wiring<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
}

/** Splits a bound field's props into those for the form and those for the field, and wires the two. */
function useBound<Value, Form extends FieldValues, Props extends Binding<Form>>(
  { control, name, label, optional, check: own, ...rest }: Props & Binding<Form>,
  usual?: Check,
): Omit<Props, keyof Binding<Form>> & Wiring<Value> {
  const check = own ?? usual;
  const validate = (value: unknown): string | undefined =>
    check && (optional ? orBlank(check) : check)(String(value ?? ''));
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return {
    ...(rest as Omit<Props, keyof Binding<Form>>),
    label: optional ? t('common.optional', { label }) : label,
    value: field.value as Value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    // A saved value can be wrong before it is touched, and Save must not be disabled with no reason shown.
    error: fieldState.error?.message ?? (String(field.value ?? '') ? validate(field.value) : undefined),
  };
}

export function FormText<Form extends FieldValues>(props: Bound<Form, TextFieldProps>): ReactElement {
  return (
    <TextField {...useBound<string, Form, typeof props>(props, props.optional ? checks.note : checks.name)} />
  );
}

export function FormPeso<Form extends FieldValues>(props: Bound<Form, TextFieldProps>): ReactElement {
  return <PesoField {...useBound<string, Form, typeof props>(props, checks.amount)} />;
}

/** A whole number from zero, or with `decimals`, a stock figure. */
export function FormNumber<Form extends FieldValues>({
  decimals,
  ...props
}: Bound<Form, TextFieldProps> & { decimals?: boolean }): ReactElement {
  const bound = useBound<string, Form, Bound<Form, TextFieldProps>>(
    props as Bound<Form, TextFieldProps>,
    decimals ? checks.measure : checks.count,
  );
  return <TextField inputMode={decimals ? 'decimal' : 'numeric'} selectTextOnFocus {...bound} />;
}

export function FormDate<Form extends FieldValues>(props: Bound<Form, DateFieldProps>): ReactElement {
  const check = props.latest ? checks.pastDay(props.latest) : checks.day;
  return <DateField {...useBound<string, Form, typeof props>(props, check)} />;
}

export function FormPin<Form extends FieldValues>(props: Bound<Form, PinFieldProps>): ReactElement {
  const whole: Check = (typed) => (isPin(typed) ? undefined : refusalText('invalidPin'));
  const bound = useBound<string, Form, typeof props>(props, whole);
  const { onChange } = bound;
  // The cells keep their own text, so the form must not hold digits that are no longer shown.
  useEffect(() => () => onChange(''), [onChange]);
  return <PinField {...bound} />;
}

export function FormPicker<Form extends FieldValues, Value>(
  props: Bound<Form, PickerFieldProps<Value>>,
): ReactElement {
  return <PickerField {...useBound<Value, Form, typeof props>(props, checks.name)} />;
}

export function FormPills<Form extends FieldValues, Value>(
  props: Bound<Form, PillsProps<Value>>,
): ReactElement {
  const bound = useBound<Value, Form, typeof props>(props);
  return (
    <Field label={bound.label} error={bound.error}>
      <Pills {...bound} />
    </Field>
  );
}

export function FormToggle<Form extends FieldValues>(props: Bound<Form, ToggleProps>): ReactElement {
  return <Toggle {...useBound<boolean, Form, typeof props>(props)} />;
}
