/** Text variants. No `fontFamily` is set, so that each platform uses its system font. */
export const TYPOGRAPHY = {
  balance: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  input: { fontSize: 15, fontWeight: '600' },
  placeholder: { fontSize: 15, fontWeight: '400' },
  bodyStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  small: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  micro: { fontSize: 9, lineHeight: 11, fontWeight: '700', letterSpacing: -0.2 },
};

export const MAX_FONT_SCALE = 2;

/** Large variants grow less than body text, as the platforms' own text styles do. */
export const VARIANT_MAX_FONT_SCALES = { balance: 1.4, title: 1.6, heading: 1.8 };
