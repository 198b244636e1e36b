import { PixelRatio } from 'react-native';

/** iOS goes up to 3.5 times, where a word no longer fits a line. */
export const MAX_FONT_SCALE = 2;

/** Whether the phone's text is so large that it needs the room of icons and neighbours. */
export const hasLargeText = (): boolean => PixelRatio.getFontScale() >= 1.2;
