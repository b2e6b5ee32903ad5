export const lightColors = {
  background: '#F3F6FB',
  card: '#FFFFFF',
  border: '#E3E9F2',
  track: '#E6EDF6',
  text: '#0B1220',
  secondaryText: '#566379',
  primary: '#0072D6',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1F1FF',
  primaryText: '#0065BF',
  debt: '#C9341F',
  debtTint: '#FFE9E4',
  met: '#07796B',
  metTint: '#DCF7F1',
  unmetBar: '#8193AD',
  debtLine: '#F0523D',
  backdrop: '#0B122099',
  shadow: '#0B122024',
  white: '#FFFFFF',
  onWhite: '#0065BF',
  onBadge: '#2A1A05',
  playerBackground: '#0B0F18',
  playerControl: '#272F41',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0B0F18',
  card: '#171D2B',
  border: '#272F41',
  track: '#272F41',
  text: '#F5F7FF',
  secondaryText: '#A5AFC2',
  primary: '#38B0FF',
  onPrimary: '#06121F',
  primaryTint: '#12304A',
  primaryText: '#6CC5FF',
  debt: '#FF8F7D',
  debtTint: '#3A1F20',
  met: '#4AD1B3',
  metTint: '#10322F',
  unmetBar: '#66748F',
  debtLine: '#FF8F7D',
  backdrop: '#000000A6',
  shadow: '#00000066',
};

export type Tone = 'primary' | 'met' | 'debt' | 'neutral' | 'plain';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONES: Record<Tone, ColorPair> = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  met: { foreground: 'met', background: 'metTint' },
  debt: { foreground: 'debt', background: 'debtTint' },
  neutral: { foreground: 'secondaryText', background: 'track' },
  plain: { foreground: 'text', background: 'card' },
};

export const GRADIENTS = {
  progress: ['#0099FF', '#00C6FF'],
  met: ['#0FA896', '#35D9A8'],
  bronze: ['#F7C9A0', '#DE9459'],
  silver: ['#F1F5FA', '#B4C2D4'],
  gold: ['#FFE58A', '#FFB800'],
  rainbow: ['#FF9E9E', '#FFD66B', '#8DE8B0', '#8ED0FF', '#CDB0FF'],
  celebration: ['#4B3FD6', '#0065BF', '#07796B'],
};
