import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import { IconButton } from './Button';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Text } from './Text';
import { useTheme } from './theme';
import { space, TOUCH_TARGET } from './tokens';
import { useSpokenLocale, useWording } from './wording';

const DOLLAR_WIDTH = 12;

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

/** The keyboard and the autofill hint for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  zip: { inputMode: 'numeric', autoComplete: 'postal-code' },
  money: { inputMode: 'decimal', autoComplete: 'off' },
  digits: { inputMode: 'numeric', autoComplete: 'off' },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  identifier: { ...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off' },
} as const satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  kind?: keyof typeof KINDS;
  /** One `IconButton`, inside the field at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, kind = 'text', ...props }: TextFieldProps) {
  const { t } = useWording();
  const locale = useSpokenLocale();
  const { colors } = useTheme();
  const { box, text } = useInputStyles(error);
  const { fontScale } = useWindowDimensions();
  const [revealed, setRevealed] = useState(false);
  const { trailing, ...input } = props;

  const isPassword = kind === 'password' || kind === 'newPassword';
  const button = isPassword ? (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      label={revealed ? t('hideTyped') : t('showTyped')}
      color="inkMuted"
      onPress={() => setRevealed(!revealed)}
    />
  ) : (
    trailing
  );

  return (
    <Field label={label} hint={hint} error={error}>
      {(describedBy) => (
        <View style={styles.frame}>
          <TextInput
            {...KINDS[kind]}
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={describedBy}
            accessibilityHint={error ?? hint}
            accessibilityLanguage={locale}
            secureTextEntry={isPassword && !revealed}
            placeholderTextColor={colors.inkMuted}
            {...input}
            // In a browser, the padding of `box` would otherwise beat that of the style sheet.
            style={StyleSheet.flatten([
              box,
              text,
              input.multiline && styles.multiline,
              kind === 'money' && { paddingLeft: space.lg + DOLLAR_WIDTH * fontScale },
              Boolean(button) && styles.beforeButton,
            ])}
          />
          {kind === 'money' && (
            <Text aria-hidden color="inkMuted" style={styles.dollar}>
              $
            </Text>
          )}
          {button ? <View style={styles.button}>{button}</View> : null}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
  beforeButton: { paddingRight: TOUCH_TARGET + space.xs },
  dollar: { position: 'absolute', left: space.md + 2, pointerEvents: 'none' },
  button: { position: 'absolute', right: 2 },
});
