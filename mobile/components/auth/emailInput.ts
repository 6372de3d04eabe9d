import type { TextInputProps } from 'react-native';

export const emailInput: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};
