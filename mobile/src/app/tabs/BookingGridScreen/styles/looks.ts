import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import type { IconName } from '../../../../components';
import type { Color } from '../../../../styles/palette';
import type { Theme } from '../../../../styles/theme';
import type { Entry } from '../../../../utils/calendar/schedule';

/** Each kind has an icon of its own, so that none is told by colour alone. */
export const looks = {
  own: { ground: 'cellOwn', ink: 'onCellOwn', icon: 'star' },
  ownRequested: { ground: 'accentSoft', ink: 'accent', icon: 'timer-sand' },
  ownPast: { ground: 'accentSoft', ink: 'accent', icon: 'star' },
  booked: { ground: 'cellBooked', ink: 'onCellBooked', icon: 'airplane' },
  bookedRequested: { ground: 'neutralSoft', ink: 'text', icon: 'timer-sand' },
  bookedPast: { ground: 'neutralSoft', ink: 'muted', icon: 'airplane' },
  blocked: { ground: 'cellBlocked', ink: 'onCellBlocked', icon: 'cancel' },
} satisfies Record<string, { ground: Color; ink: Color; icon: IconName }>;

export type Look = keyof typeof looks;

export function lookOf({ kind, isRequested, end }: Entry, now: number): Look {
  if (kind === 'blocked') {
    return kind;
  }
  if (isRequested) {
    return `${kind}Requested`;
  }
  return end < now ? `${kind}Past` : kind;
}

type LookStyles = Record<Look, { ground: ViewStyle; ink: TextStyle }>;

export const lookStyles = ({ colors }: Theme): LookStyles =>
  Object.fromEntries(
    Object.entries(looks).map(([look, { ground, ink }]) => {
      const dashed = look.endsWith('Requested');
      return [
        look,
        StyleSheet.create({
          ground: {
            backgroundColor: colors[ground],
            borderWidth: 1,
            borderStyle: dashed ? 'dashed' : 'solid',
            borderColor: colors[dashed || look === 'blocked' ? ink : ground],
          },
          ink: { color: colors[ink] },
        }),
      ];
    }),
  ) as LookStyles;
