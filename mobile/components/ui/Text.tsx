import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...rest }: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], { color: colors[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
