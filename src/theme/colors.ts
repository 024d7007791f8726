export const lightColors = {
  brand: '#1E7A46',
  brandTint: '#E9F5EC',
  onBrand: '#FFFFFF',
  accent: '#CF3B32',
  accentTint: '#FFF8F7',
  notice: '#8A5A00',
  noticeTint: '#FFF4DB',
  text: '#171717',
  quietText: '#666666',
  surface: '#FFFFFF',
  quietSurface: '#F5F5F3',
  line: '#E5E5E5',
  outline: '#8C8C8C',
  scrim: '#00000080',
  protein: '#4C8FE8',
  carbs: '#2FB583',
  fat: '#E86AA6',
  energy: '#F2B124',
};

export type Palette = typeof lightColors;
export type ColorName = keyof Palette;

export const darkColors: Palette = {
  ...lightColors,
  brand: '#67C992',
  brandTint: '#1A2E21',
  onBrand: '#0A1F12',
  accent: '#FF8A80',
  accentTint: '#2E1A18',
  notice: '#F3C969',
  noticeTint: '#332A12',
  text: '#F3F3F0',
  quietText: '#A9AEA8',
  surface: '#121412',
  quietSurface: '#1F221F',
  line: '#343834',
  outline: '#858A84',
  scrim: '#000000B3',
};
