import type {TextStyle} from 'react-native';
import {fontFamilies} from '../../config/designTokens';

export const typography = {
  reading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 46,
    lineHeight: 52,
    letterSpacing: -1.4,
    fontVariant: ['tabular-nums'],
  },
  verdict: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 26,
    lineHeight: 31,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 20,
    lineHeight: 25,
    letterSpacing: -0.3,
  },
  value: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 17,
    lineHeight: 22,
    fontVariant: ['tabular-nums'],
  },
  button: {fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21},
  bodyStrong: {fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20},
  body: {fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18},
  pill: {fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16},
  label: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Above this system font scale, rows give their width to the text. */
export const LARGE_FONT_SCALE = 1.3;

/**
 * Returns the largest system font scale applied to text of `fontSize`. Body text
 * doubles; display text grows less, as in both platforms' own text styles. Small
 * text stays below the `button` variant, which header titles use.
 */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= typography.verdict.fontSize) {
    return 1.2;
  }
  if (fontSize === typography.value.fontSize) {
    return (typography.body.fontSize * 2) / fontSize;
  }
  if (fontSize >= typography.button.fontSize) {
    return 1.5;
  }
  return fontSize > typography.caption.fontSize ? 2 : 1.75;
}
