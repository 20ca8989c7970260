import { TextInput, type TextInputProps } from '@mantine/core';

export function CodeInput(props: TextInputProps) {
  return (
    <TextInput
      label="Authenticator code"
      description="The 6 digits that your authenticator app shows now."
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
