interface TextFace {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** Each value is the PostScript name of a file in assets/fonts. */
const LATIN_FONTS = {
  display: 'Sora-Bold',
  heading: 'Sora-SemiBold',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
};

const ARABIC_FONTS = {
  display: 'IBMPlexSansArabic-Bold',
  heading: 'IBMPlexSansArabic-SemiBold',
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semiBold: 'IBMPlexSansArabic-SemiBold',
};

export const DIGIT_FONT = 'SplineSansMono-Medium';

export type TextVariant =
  | 'title'
  | 'header'
  | 'section'
  | 'figure'
  | 'strong'
  | 'rowLabel'
  | 'body'
  | 'label'
  | 'secondary'
  | 'caption'
  | 'tabLabel';

export type TypeScale = Record<TextVariant, TextFace>;

function createTypeScale(
  fonts: typeof LATIN_FONTS,
  extraLineHeight: number,
): TypeScale {
  function createFace(
    fontFamily: string,
    fontSize: number,
    lineHeight: number,
  ): TextFace {
    return { fontFamily, fontSize, lineHeight: lineHeight + extraLineHeight };
  }
  return {
    title: createFace(fonts.display, 28, 36),
    header: createFace(fonts.display, 20, 28),
    section: createFace(fonts.heading, 16, 24),
    figure: createFace(fonts.medium, 26, 34),
    strong: createFace(fonts.semiBold, 16, 22),
    rowLabel: createFace(fonts.medium, 16, 22),
    body: createFace(fonts.regular, 15, 22),
    label: createFace(fonts.semiBold, 13, 18),
    secondary: createFace(fonts.regular, 13, 18),
    caption: createFace(fonts.semiBold, 12, 16),
    tabLabel: createFace(fonts.regular, 12, 16),
  };
}

/** Arabic letters extend further above and below the baseline than Latin ones. */
const ARABIC_EXTRA_LINE_HEIGHT = 4;

export const LATIN_TYPE_SCALE = createTypeScale(LATIN_FONTS, 0);
export const ARABIC_TYPE_SCALE = createTypeScale(
  ARABIC_FONTS,
  ARABIC_EXTRA_LINE_HEIGHT,
);

/** The largest system text scale that the layouts are built for. */
export const MAX_FONT_SCALE = 2;

/** Above this text scale, columns are stacked and screen titles stop growing. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

/** Display text stops growing at this size, above which a long word exceeds a small screen. */
export const MAX_SCALED_FONT_SIZE = 36;
