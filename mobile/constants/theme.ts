import { Platform, type TextStyle, type ViewStyle } from 'react-native';
import { colors } from './palette';

export { colors };
export type ColorName = keyof typeof colors;
export type Accent = 'primary' | 'blue' | 'amber' | 'green' | 'red' | 'muted';

/** An accent at 12 %, as the ground behind text or an icon in that accent. */
export function tint(accent: Accent): string {
  return `${colors[accent]}1F`;
}

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48, gutter: 24, between: 12 } as const;
export const radius = { tag: 4, panel: 8, field: 12, sheet: 24, round: 999 } as const;
export const sizes = { touch: 44, control: 48, tabBar: 58, column: 560 } as const;

const face = (weight: number): string =>
  Platform.OS === 'web' ? `Inter-${weight}, system-ui, sans-serif` : `Inter-${weight}`;
export const fonts = { regular: face(400), semibold: face(600), bold: face(700) } as const;

const figures: TextStyle = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] };
const capitals: TextStyle = { fontFamily: fonts.bold, textTransform: 'uppercase' };

export const typography = {
  hero: { ...figures, fontSize: 56, lineHeight: 64, letterSpacing: -1.5 },
  display: { ...figures, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  masthead: { ...capitals, fontSize: 18, lineHeight: 24, letterSpacing: 3 },
  figure: { ...figures, fontSize: 18, lineHeight: 24 },
  // Mobile Safari zooms the page when a field's text is below 16.
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  action: { ...capitals, fontSize: 13, lineHeight: 18, letterSpacing: 1.2 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { ...figures, fontSize: 12, lineHeight: 16 },
  label: { ...capitals, fontSize: 11, lineHeight: 16, letterSpacing: 1 },
  tiny: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export const panelSurface: ViewStyle = {
  backgroundColor: colors.panel,
  borderColor: colors.edge,
  borderWidth: 1,
  borderRadius: radius.panel,
};

/** Full width on a phone, a centred column on a wide window. */
export const column: ViewStyle = { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' };
