import { DateInput, type DateInputProps } from '../../platform/DateInput';
import { Field, useInputStyles, type FieldProps } from '../Field';
import { useWording } from '../wording';

export interface DateFieldProps
  extends FieldProps, Pick<DateInputProps, 'value' | 'onChange' | 'onBlur'> {
  /** Asks for the time too, and makes the value an ISO instant in place of `YYYY-MM-DD`. */
  withTime?: boolean;
}

export function DateField({ label, hint, error, withTime, ...input }: DateFieldProps) {
  const { t, language } = useWording();
  const { box, text } = useInputStyles(error);

  return (
    <Field label={label} hint={hint} error={error}>
      {(describedBy) => (
        <DateInput
          {...input}
          mode={withTime ? 'datetime' : 'date'}
          label={label}
          placeholder={t('choose')}
          language={language}
          invalid={Boolean(error)}
          describedBy={describedBy}
          boxStyle={box}
          textStyle={text}
        />
      )}
    </Field>
  );
}
