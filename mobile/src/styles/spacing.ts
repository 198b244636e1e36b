export const spacing = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };

export const borderRadii = { small: 4, control: 8, card: 12, round: 999 };

/** The least size of anything that can be tapped. */
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const TOP_BAR_HEIGHT = 56;
