import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AreaParams } from '../areas';
import type { CalendarTabParams } from '../areas/booking';

export type TabParams = {
  Dashboard: undefined;
  Calendar: CalendarTabParams;
  Training: undefined;
  Students: undefined;
  Staff: undefined;
  Wallet: undefined;
  More: undefined;
};

export type RootParams = AreaParams & {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Missing: undefined;
};

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<RootParams>;

export const useAppNavigation = (): AppNavigation =>
  useNavigation<AppNavigation>();

/** Closes the screens over the tabs and shows one of them. */
export function openTab<Name extends keyof TabParams>(
  navigation: Pick<AppNavigation, 'navigate'>,
  screen: Name,
  params?: TabParams[Name],
): void {
  navigation.navigate(
    'Tabs',
    { screen, params } as NavigatorScreenParams<TabParams>,
    { pop: true },
  );
}
