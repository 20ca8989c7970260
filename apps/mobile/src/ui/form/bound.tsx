/** The fields, bound to react-hook-form. A field's error is a problem code, which they translate. */
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Checkbox, type OnOffProps } from '../Checkbox';
import { Choice, type ChoiceProps } from '../Choice';
import { TextField, type TextFieldProps } from '../TextField';
import { useWording } from '../wording';
import { DateField, type DateFieldProps } from './DateField';
import { Select, type SelectProps } from './Select';

interface Binding<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

type Bound<Props, Values extends FieldValues, Parsed> = Binding<Values, Parsed> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

/** An error that is no problem code was worded by the form itself, and is shown as it is. */
export function useField<Values extends FieldValues, Parsed>(binding: Binding<Values, Parsed>) {
  const { describeError } = useWording();
  const { field, fieldState } = useController(binding);
  const message = fieldState.error?.message;
  const error = message && describeError(message);
  const { value, onChange, onBlur, ref: focusOnError } = field;
  return { value, onChange, onBlur, focusOnError, error };
}

export function FormText<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Parsed>) {
  const { value, onChange, focusOnError, ...field } = useField({ control, name });
  return (
    <TextField
      {...props}
      {...field}
      ref={focusOnError}
      value={value ?? ''}
      onChangeText={onChange}
    />
  );
}

export function FormDate<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Parsed>) {
  const { value, onChange, onBlur, error } = useField({ control, name });
  return (
    <DateField {...props} value={value ?? ''} onChange={onChange} onBlur={onBlur} error={error} />
  );
}

export function FormChoice<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<ChoiceProps<string | number | boolean>, Values, Parsed>) {
  const { value, onChange, error } = useField({ control, name });
  return <Choice {...props} value={value} onChange={onChange} error={error} />;
}

export function FormSelect<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<SelectProps<string>, Values, Parsed>) {
  const { value, onChange, error } = useField({ control, name });
  return <Select {...props} value={value} onChange={onChange} error={error} />;
}

export function FormCheckbox<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: Bound<OnOffProps, Values, Parsed>) {
  const { value, onChange, error } = useField({ control, name });
  return <Checkbox {...props} value={Boolean(value)} onChange={onChange} error={error} />;
}
