import type {ThemeColors} from '../../../../config/designTokens';

/** A scene draws the visible part of a phone's screen, in these units. */
export const SCENE_WIDTH = 100;
export const SCENE_HEIGHT = 104;

export interface SceneProps {
  isFaulty: boolean;
  colors: ThemeColors;
}

/** Colours of pictures on the drawn screen, which do not follow the theme. */
export const PICTURE_COLORS = {
  white: '#FFFFFF',
  black: '#141A24',
  daylight: '#BFE0FF',
  farHill: '#7FB2E8',
  nearHill: '#2E9E68',
  sun: '#FFC93C',
  skin: '#E3A57E',
  hair: '#4A3326',
} as const;
