// Each weight is its own family. Android ignores the file if fontWeight is set.
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  book: 'Literata-Regular',
};

// iOS clips Poppins when lineHeight is below 1.2 times fontSize.
export const typography = {
  balance: {
    fontFamily: fonts.semiBold,
    fontSize: 68,
    lineHeight: 82,
    letterSpacing: -1.5,
  },
  title: {
    fontFamily: fonts.semiBold,
    fontSize: 28,
    lineHeight: 36,
    letterSpacing: -0.4,
  },
  heading: {fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28},
  subheading: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 24},
  bodyLarge: {fontFamily: fonts.medium, fontSize: 17, lineHeight: 24},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 19},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 19},
  book: {fontFamily: fonts.book, fontSize: 22, lineHeight: 34},
};
