import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'sm', wrap, style, ...rest }: Props): ReactElement {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space[gap], flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...rest}
    />
  );
}
