export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radius = {sm: 8, md: 12, lg: 16, card: 20, sheet: 28, pill: 999};

export const sizes = {touchTarget: 44, control: 56};
