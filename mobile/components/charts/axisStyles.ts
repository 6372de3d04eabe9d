import { colors, space, typography } from '@/constants/theme';

const tickLabels = {
  fill: colors.muted,
  fontFamily: typography.tiny.fontFamily,
  fontSize: typography.tiny.fontSize,
  padding: space.xs,
};

export const baseAxis = { axis: { stroke: colors.hairline }, grid: { stroke: 'none' }, tickLabels };
export const valueAxis = { axis: { stroke: 'none' }, grid: { stroke: colors.hairline }, tickLabels };
