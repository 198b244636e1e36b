import { StyleSheet, type TextStyle } from 'react-native';
import { borderRadii, spacing, TOUCH_SIZE } from '../../../../styles/spacing';
import { fonts, type Theme } from '../../../../styles/theme';

export const LABEL_WIDTH = 80;
export const ROW_HEIGHT = 52;
export const GROUP_HEIGHT = 24;
/** The shortest booking, half an hour, is then wide enough for a thumb. */
export const MIN_HOUR_WIDTH = 2 * (TOUCH_SIZE + 1);
/** Rows have a fixed height, which two lines of this size still fit. */
export const MAX_TEXT_SCALE = 1.3;

const INSET = 3;

const small = (fontFamily: string, color?: string): TextStyle => ({
  // Positioned text is a layer of its own, which a browser must search at every touch.
  position: 'static',
  fontFamily,
  fontSize: 12,
  lineHeight: 16,
  color,
});

/** Lets a sheet's type be inferred from its styles. */
const themed = <Sheet>(build: (theme: Theme) => Sheet): typeof build => build;

export const gridStyles = themed(({ colors }) =>
  StyleSheet.create({
    fill: { flex: 1 },
    // The swipe would set this later, and a browser would then restyle every cell.
    swiped: { flex: 1, userSelect: 'none' },
    across: { flexDirection: 'row' },
    head: {
      flexDirection: 'row',
      height: TOUCH_SIZE + 1,
      borderBottomWidth: 1,
      borderColor: colors.gridLine,
    },
    window: { flex: 1, overflow: 'hidden' },
    labels: {
      width: LABEL_WIDTH,
      borderRightWidth: 1,
      borderColor: colors.gridLine,
      backgroundColor: colors.card,
    },
    lanes: { backgroundColor: colors.cellFree },
    row: {
      position: 'absolute',
      left: 0,
      right: 0,
      height: ROW_HEIGHT,
      borderBottomWidth: 1,
      borderColor: colors.gridLine,
    },
    label: { justifyContent: 'center', paddingLeft: spacing.s },
    group: { height: GROUP_HEIGHT, backgroundColor: colors.page },
    name: small(fonts.semiBold, colors.text),
    detail: small(fonts.regular, colors.muted),
    today: small(fonts.semiBold, colors.accent),
    hour: {
      position: 'absolute',
      bottom: 0,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      padding: spacing.xs,
      borderLeftWidth: 1,
      borderColor: colors.gridLine,
    },
    band: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
    line: { width: 1, backgroundColor: colors.gridLine },
    night: { backgroundColor: colors.cellNight },
    past: { backgroundColor: colors.cellClosed, opacity: 0.85 },
    now: { width: 2, marginLeft: -1, backgroundColor: colors.nowLine },
    ownTime: {
      position: 'absolute',
      bottom: 0,
      height: 3,
      backgroundColor: colors.accent,
    },
    nowDot: {
      position: 'absolute',
      bottom: -4,
      width: 10,
      height: 10,
      marginLeft: -5,
      borderRadius: borderRadii.round,
      backgroundColor: colors.nowLine,
    },
    free: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
    plus: { ...small(fonts.regular, colors.borderStrong), fontSize: 14 },
    freePressed: { backgroundColor: colors.accentSoft },
    bar: {
      position: 'absolute',
      top: INSET,
      bottom: INSET,
      justifyContent: 'center',
      paddingLeft: spacing.xs,
      borderRadius: 6,
    },
    stripes: { position: 'absolute', inset: 0, zIndex: -1 },
    // Clipping to round corners is slow to draw, so only bars that can spill have it.
    clipped: { overflow: 'hidden' },
    narrow: { alignItems: 'center', paddingLeft: 0 },
    cutStart: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
    cutEnd: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
    pressed: { opacity: 0.65 },
    first: small(fonts.semiBold),
    second: { ...small(fonts.regular), fontSize: 11, lineHeight: 14 },
    weekday: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    weekdayToday: { borderBottomWidth: 2, borderColor: colors.accent },
    weekCell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: spacing.xs,
    },
    strips: { position: 'absolute', top: spacing.s, pointerEvents: 'none' },
  }),
);
