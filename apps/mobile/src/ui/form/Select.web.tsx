import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ChangeEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { Field, useInputStyles } from '../Field';
import { Icon } from '../Icon';
import { space, TOUCH_TARGET } from '../tokens';
import type { SelectProps } from './Select';
import { useWording } from '../wording';

/** The browser's own list, which finds an option by its first letters. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  const { label, hint, error, options, value, onChange } = props;
  const { t } = useWording();
  const { box, text } = useInputStyles(error);

  function choose({ target }: ChangeEvent<HTMLSelectElement>) {
    const chosen = options.find((option) => option.value === target.value);
    if (chosen) onChange(chosen.value);
  }

  const children = (
    <>
      <option value="" disabled>
        {t('choose')}
      </option>
      {options.map((option) => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </>
  );

  return (
    <Field label={props.hideLabel ? undefined : label} hint={hint} error={error}>
      {(describedBy) => (
        <View style={styles.frame}>
          {createElement('select', {
            value: value ?? '',
            onChange: choose,
            'aria-label': label,
            'aria-invalid': Boolean(error),
            'aria-describedby': describedBy,
            // The padding of `box` would otherwise beat that of the style sheet.
            style: [StyleSheet.flatten([box, text, styles.select]), { appearance: 'none' }],
            children,
          })}
          <View style={styles.chevron}>
            <Icon as={ChevronDown} color="inkMuted" />
          </View>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  select: { width: '100%', paddingRight: TOUCH_TARGET, fontFamily: 'System' },
  chevron: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
