import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '@/constants/theme';

export interface IconProps {
  /** A named import from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorName;
}

export function Icon({ path, size = 22, color = 'muted' }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={path} fill={colors[color]} />
    </Svg>
  );
}
