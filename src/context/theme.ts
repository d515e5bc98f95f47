const light = {
  page: '#f5f5f5',
  card: '#ffffff',
  text: '#333333',
  secondaryText: '#707070',
  primary: '#1976d2',
  onPrimary: '#ffffff',
  primaryText: '#1871ca',
  primaryTint: '#eff6fe',
  ok: '#377f3a',
  okTint: '#eff8ef',
  low: '#a36100',
  lowTint: '#fff5e5',
  out: '#de1b0c',
  outTint: '#fff3f2',
  border: '#e0e0e0',
  outline: '#8e8e8e',
  toast: '#2b2b2b',
  onToast: '#ffffff',
  toastAction: '#90caf9',
  logoLightShade: '#bbdefb',
  logoDeepShade: '#64b5f6',
  // Dark on light in both themes: not every scanner reads an inverted code.
  qrInk: '#000000',
  qrPaper: '#ffffff',
  scrim: '#00000099',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#121212',
  card: '#1e1e1e',
  text: '#e0e0e0',
  secondaryText: '#a0a0a0',
  primaryText: '#4296e9',
  primaryTint: '#15263a',
  ok: '#4caf50',
  okTint: '#1b2e1c',
  low: '#ff9800',
  lowTint: '#352710',
  out: '#f66257',
  outTint: '#381d1a',
  border: '#383838',
  outline: '#757575',
  toast: '#3d3d3d',
};

export const palettes = {light, dark};

/** Twelve series, ordered so that neighbours differ in hue and in lightness. */
export const chartColors = {
  light: [
    '#1976d2',
    '#e06c00',
    '#00897b',
    '#8e24aa',
    '#ad8a00',
    '#d81b60',
    '#283593',
    '#5f9a32',
    '#6d4c41',
    '#009fbd',
    '#8e1b1b',
    '#78909c',
  ],
  dark: [
    '#4296e9',
    '#ffa040',
    '#26b5a4',
    '#c77ddb',
    '#f2dc5d',
    '#f0588c',
    '#b3bcf5',
    '#8bc34a',
    '#b08d7f',
    '#80e5f5',
    '#e0533d',
    '#cfd8dc',
  ],
};

/** Android finds a font by its file name, so each weight is its own family. */
export const fonts = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  bold: 'Rubik-Bold',
};

export const textStyles = {
  figure: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  title: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  heading: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
};

export const sizes = {
  gap: 10,
  padding: 15,
  radius: 10,
  icon: 24,
  touchTarget: 44,
  control: 48,
  addButton: 56,
  tabBar: 56,
};
