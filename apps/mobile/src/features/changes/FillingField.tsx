import { useRef, type ComponentProps } from 'react';
import { TextField } from '../../ui';
import { useField } from '../../ui/form';
import type { ChangeForm, Typed } from './form';

interface FillingFieldProps extends ComponentProps<typeof TextField> {
  form: ChangeForm;
  name: keyof Typed;
  /** The one spelling of a complete value, or null. */
  parse: (typed: string) => string | null;
  lookUp: (value: string) => Promise<Partial<Record<keyof Typed, string | number | null>>>;
}

/**
 * A field that fills in others once it is complete, but never over what was typed meanwhile. What
 * it filled in for an earlier value goes, so that one car's model never stays under another's VIN.
 */
export function FillingField({ form, name, parse, lookUp, ...props }: FillingFieldProps) {
  const { value, onChange, focusOnError, ...field } = useField({ control: form.control, name });
  const filled = useRef(new Map<keyof Typed, string>());

  async function fill(complete: string) {
    for (const [other, filling] of filled.current) {
      if (form.getValues(other) === filling) form.setValue(other, '');
    }
    filled.current.clear();

    const before = form.getValues();
    // Without an answer the fields are simply left to be typed.
    const found = await lookUp(complete).catch(() => ({}));
    if (parse(form.getValues(name)) !== complete) return;

    for (const [key, filling] of Object.entries(found)) {
      const other = key as keyof Typed;
      if (filling && form.getValues(other) === before[other]) {
        form.setValue(other, String(filling), { shouldValidate: true });
        filled.current.set(other, String(filling));
      }
    }
  }

  function type(text: string) {
    const complete = parse(text);
    onChange(text);
    if (complete && complete !== parse(value)) void fill(complete);
  }

  return <TextField {...props} {...field} ref={focusOnError} value={value} onChangeText={type} />;
}
