import type { ReactElement } from 'react';
import { colors } from '@/constants/theme';
import type { IconProps } from './Icon';

const style = { flexShrink: 0, position: 'relative' } as const;

/** A plain `svg` keeps react-native-svg out of the first download. */
export function Icon({ path, size = 22, color = 'muted' }: IconProps): ReactElement {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" style={style} aria-hidden>
      <path d={path} fill={colors[color]} />
    </svg>
  );
}
