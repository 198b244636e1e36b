import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabHeaderProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useT } from '../../translation/useT';
import { areas } from '../areas';
import type { Lazy } from '../areas/area';
import { TabHeader } from '../navigation/Header';
import type { TabParams } from '../navigation/params';
import { RoleGate } from '../navigation/RoleGate';
import { tabSpecs } from '../navigation/routes';
import { MoreScreen, StaffScreen } from './MenuScreen/MenuScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const header = ({ options }: BottomTabHeaderProps): ReactElement => (
  <TabHeader action={options.headerRight} />
);
const tabBar = ({ state, navigation }: BottomTabBarProps): ReactElement => (
  <TabBar
    current={state.routes[state.index]?.name}
    onOpen={navigation.navigate}
  />
);

const tabScreens: Record<keyof TabParams, Lazy> = Object.assign(
  { Staff: () => StaffScreen, More: () => MoreScreen },
  ...areas.map(area => area.tabs),
);

/** Every tab is a route, so that a link to another role's tab is refused in words. */
export function RoleTabs(): ReactElement {
  const t = useT();
  return (
    <Tabs.Navigator tabBar={tabBar} screenOptions={{ header }}>
      {tabSpecs.map(({ name, roles }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={tabScreens[name]}
          options={{ title: t(`common.tabs.${name}`) }}
          layout={({ children }) => (
            <RoleGate roles={roles}>{children}</RoleGate>
          )}
        />
      ))}
    </Tabs.Navigator>
  );
}
