import type {TextStyle, ViewStyle} from 'react-native';

export const colors = {
  navy: '#133E87',
  teal: '#114D5B',
  tealTint: '#E7EDEF',
  white: '#FFFFFF',
  aqua: '#B1F0F7',
  tint: '#EAF8FF',
  bar: '#A1C6D0',
  track: '#B8E0E7',
  text: '#333333',
  muted: '#555555',
  placeholder: '#666666',
  edge: '#5B7F8A',
  green: '#256B29',
  greenTint: '#E3F3E4',
  red: '#B22222',
  redTint: '#FDECEC',
  amber: '#8A5A00',
  amberTint: '#FFF3D6',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

/** The tile script paints with these too: run it again after changing one. */
export const mapColors = {
  land: '#EEF4EA',
  sea: '#BFE3EE',
  border: '#A9B8AE',
  grid: 'rgba(17, 77, 91, 0.1)',
};

/** Light to dark, for amounts: days in the month grid, zones. */
export const shades = ['#AAC6FF', '#7FA5ED', '#5585DC', '#2A64CA', '#0043B8'];

/** Cool to hot, and apart in lightness, on the map and in the pace bars. */
export const paceColors = {
  halt: '#333333',
  walk: '#2A64CA',
  trot: '#0E9384',
  canter: '#D97706',
  gallop: '#9E1B46',
  unknown: '#8494A0',
};

/** The lines and shaded bands of a ride's chart. */
export const chartColors = {
  heart: colors.red,
  speed: colors.navy,
  speedArea: shades[0],
  pause: '#D3DBDF',
  recovery: '#C9E8CD',
};

/** Ink and ground that pass WCAG AA together. */
export const tones = {
  navy: {ink: colors.navy, ground: colors.tint},
  teal: {ink: colors.teal, ground: colors.tealTint},
  green: {ink: colors.green, ground: colors.greenTint},
  amber: {ink: colors.amber, ground: colors.amberTint},
  red: {ink: colors.red, ground: colors.redTint},
};
export type Tone = keyof typeof tones;

export const typeScale = {
  hero: {fontSize: 40, fontWeight: '700', fontVariant: ['tabular-nums']},
  figure: {fontSize: 28, fontWeight: '700', fontVariant: ['tabular-nums']},
  title: {fontSize: 24, fontWeight: '700'},
  heading: {fontSize: 20, fontWeight: '700'},
  strong: {fontSize: 16, fontWeight: '600'},
  body: {fontSize: 16},
  label: {fontSize: 14, fontWeight: '600'},
  small: {fontSize: 14, color: colors.muted},
  caption: {fontSize: 12, color: colors.muted},
} satisfies Record<string, TextStyle>;

export const radius = {segment: 8, card: 10, input: 15, dialog: 20};

export const space = {xs: 4, s: 8, m: 12, card: 15, gutter: 20};

/** The smallest touch targets: anywhere, and in the saddle with gloves on. */
export const target = {thumb: 44, glove: 64};

export const shadow: ViewStyle = {
  boxShadow: '0 2px 6px rgba(17, 77, 91, 0.16)',
};

/** A line whose ends are pushed apart, and which wraps when they do not fit. */
export const spread: ViewStyle = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
};

/** A circle with its content centred. */
export const disc = (size: number): ViewStyle => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
});
