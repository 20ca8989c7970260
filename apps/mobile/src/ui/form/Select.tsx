import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Choice } from '../Choice';
import { Field, useInputStyles, type FieldProps } from '../Field';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useWording } from '../wording';

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | '' | null | undefined;
  onChange: (value: Value) => void;
  hideLabel?: boolean;
}

/** One of many, picked from a sheet. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  const { label, hint, error, options, value, onChange } = props;
  const { t } = useWording();
  const { box, text } = useInputStyles(error);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t('choose');

  function choose(picked: Value) {
    setOpen(false);
    onChange(picked);
  }

  return (
    <Field label={props.hideLabel ? undefined : label} hint={hint} error={error}>
      {() => (
        <>
          <Tappable
            role="combobox"
            aria-label={label}
            aria-valuetext={shown}
            aria-expanded={open}
            accessibilityHint={error ?? hint}
            onPress={() => setOpen(true)}
            style={[box, { flexDirection: 'row', alignItems: 'center' }]}
          >
            <Text style={[text, { flex: 1 }]}>{shown}</Text>
            <Icon as={ChevronDown} color="inkMuted" />
          </Tappable>
          <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
            <Choice
              hideLabel
              label={label}
              options={options}
              value={chosen?.value}
              onChange={choose}
            />
          </Sheet>
        </>
      )}
    </Field>
  );
}
