export type Scheme = 'light' | 'dark';

export interface PaletteColors {
  page: string;
  ink: string;
  text: string;
  muted: string;
  good: string;
  bad: string;
  warning: string;
}

const LIGHT_SIGNALS = { good: '#00614A', bad: '#A8101F', warning: '#6B4A00' };
const DARK_SIGNALS = { good: '#4BE3A0', bad: '#FF7088', warning: '#F2C14E' };

export const PALETTE_IDS = ['iris', 'tide', 'moss', 'ember', 'slate'] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

export const DEFAULT_PALETTE: PaletteId = 'iris';

export const PALETTES: Record<PaletteId, { name: string } & Record<Scheme, PaletteColors>> = {
  iris: {
    name: 'Iris',
    light: { page: '#E6E1FF', ink: '#1A0F63', text: '#140B52', muted: '#4B4290', ...LIGHT_SIGNALS },
    dark: { page: '#08061C', ink: '#8F7DFF', text: '#D5CEFF', muted: '#9A91D1', ...DARK_SIGNALS },
  },
  tide: {
    name: 'Tide',
    light: { page: '#D8ECF8', ink: '#06344F', text: '#042A41', muted: '#2B5670', ...LIGHT_SIGNALS },
    dark: { page: '#03111B', ink: '#52B8F0', text: '#CBE9FB', muted: '#84AFC8', ...DARK_SIGNALS },
  },
  moss: {
    name: 'Moss',
    light: { page: '#DFEFD6', ink: '#173B12', text: '#11300D', muted: '#3A5A33', ...LIGHT_SIGNALS },
    dark: { page: '#071205', ink: '#8CCB6A', text: '#D9F0CC', muted: '#96B587', ...DARK_SIGNALS },
  },
  ember: {
    name: 'Ember',
    light: { page: '#FFE7D3', ink: '#54210A', text: '#451A06', muted: '#74432A', ...LIGHT_SIGNALS },
    dark: { page: '#170A04', ink: '#FF9D5C', text: '#FFE0CA', muted: '#CDA183', ...DARK_SIGNALS },
  },
  slate: {
    name: 'Slate',
    light: { page: '#E9EBEE', ink: '#1B1F26', text: '#14171C', muted: '#484F5A', ...LIGHT_SIGNALS },
    dark: { page: '#0A0B0D', ink: '#B9C1CC', text: '#E6E9EE', muted: '#A0A7B2', ...DARK_SIGNALS },
  },
};

/** The colours of charts, habits and categories. Records store the light form. */
export const SWATCHES = {
  violet: { name: 'Violet', light: '#4A2FE0', dark: '#8F7DFF' },
  teal: { name: 'Teal', light: '#00707F', dark: '#3CCFE0' },
  pink: { name: 'Pink', light: '#B0277A', dark: '#FF7CC4' },
  orange: { name: 'Orange', light: '#A85200', dark: '#FFA24D' },
  green: { name: 'Green', light: '#2F6F1E', dark: '#93DB6B' },
  grey: { name: 'Grey', light: '#5F5A85', dark: '#8E89B5' },
  blue: { name: 'Blue', light: '#1559C2', dark: '#6BAEFF' },
  red: { name: 'Red', light: '#B8261C', dark: '#FF7A6B' },
  gold: { name: 'Gold', light: '#7D6400', dark: '#EBD154' },
  plum: { name: 'Plum', light: '#7E2AA8', dark: '#D392FA' },
} as const;
