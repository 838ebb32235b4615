export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {control: 8, card: 12, sheet: 20, round: 999};

export const sizes = {
  target: 44,
  control: 48,
  cardPadding: 14,
  wideMargin: 20,
  wide: 900,
  rail: 192,
  pane: 400,
  dialog: 480,
  narrowPage: 680,
  page: 1080,
};

export const weights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
};

const inter = (fontSize, lineHeight, weight = 'regular') => ({
  fontFamily: 'Inter',
  fontSize,
  lineHeight,
  fontWeight: weights[weight],
});

export const type = {
  hero: inter(34, 42, 'bold'),
  title: inter(24, 30, 'bold'),
  heading: inter(18, 24, 'semibold'),
  strong: inter(16, 22, 'semibold'),
  body: inter(16, 22),
  label: inter(14, 20, 'semibold'),
  small: inter(14, 20),
  caption: inter(12, 16),
};
