import { Platform, type TextStyle } from 'react-native';

const SHARED = {
  navy: '#203686',
  onFill: '#FFFFFF',
  urgent: '#C62828',
  add: '#FFED32',
  onAdd: '#1B1B1C',
  scrim: 'rgba(0, 0, 0, 0.55)',
  clear: 'transparent',
};

const light = {
  ...SHARED,
  page: '#EBEDF0',
  slab: '#FFFFFF',
  well: '#F2F4F7',
  raised: '#FFFFFF',
  text: '#1B1B1C',
  muted: '#63646E',
  line: '#D8DADE',
  brandFill: '#203686',
  brand: '#203686',
  brandTint: '#E1F0FF',
  water: '#4A90FF',
  good: '#17633A',
  goodTint: '#DFF3E6',
  warning: '#8A4B00',
  warningTint: '#FFF0CC',
  bad: '#B71C1C',
  badTint: '#FDE7E7',
  finfish: '#DEEBF8',
  shellfish: '#DDEEE8',
  crustacean: '#FCE9DC',
  other: '#F1E5F3',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...SHARED,
  page: '#040508',
  slab: '#151516',
  well: '#242427',
  raised: '#3A3A3E',
  text: '#FBFCFF',
  muted: '#A3A4AD',
  line: '#3A3A3E',
  brandFill: '#2A6FDB',
  brand: '#6AA6FF',
  brandTint: '#212945',
  water: '#2A6FDB',
  good: '#6FD79B',
  goodTint: '#12301F',
  warning: '#FFC266',
  warningTint: '#3A2A0A',
  bad: '#FF9C94',
  badTint: '#3D1616',
  finfish: '#7E96B3',
  shellfish: '#7C9F95',
  crustacean: '#D2B39E',
  other: '#AD97B3',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** What a message means, as ink on a ground that keeps it legible. */
export const TONES = {
  plain: { ink: 'text', ground: 'slab' },
  quiet: { ink: 'muted', ground: 'well' },
  brand: { ink: 'brand', ground: 'brandTint' },
  good: { ink: 'good', ground: 'goodTint' },
  warning: { ink: 'warning', ground: 'warningTint' },
  bad: { ink: 'bad', ground: 'badTint' },
  urgent: { ink: 'onFill', ground: 'urgent' },
  inverse: { ink: 'slab', ground: 'text' },
} as const satisfies Record<string, { ink: Colour; ground: Colour }>;
export type Tone = keyof typeof TONES;

export const RADIUS = { slab: 24, well: 16, control: 12, chip: 8 } as const;
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

/** The least that a thumb can hit, and the height of buttons and fields. */
export const TARGET = 44;
export const CONTROL = 52;

export const SHADOW = {
  low: '0 1px 3px rgba(0, 0, 0, 0.12)',
  high: '0 6px 24px rgba(0, 0, 0, 0.24)',
} as const;

/** The window widths at which the layout changes. */
export const BREAKPOINT = { phone: 360, tablet: 768, desktop: 1024 } as const;
export const RAIL_WIDTH = 220;

// A browser needs to be told what to use for letters that Montserrat lacks; a phone knows.
const face = (name: string): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const FONT = {
  medium: face('Montserrat_500Medium'),
  italic: face('Montserrat_500Medium_Italic'),
  semibold: face('Montserrat_600SemiBold'),
  bold: face('Montserrat_700Bold'),
};

export const TYPE = {
  hero: { fontFamily: FONT.bold, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONT.semibold, fontSize: 20, lineHeight: 26 },
  price: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  large: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;
