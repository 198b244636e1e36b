import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Box, Icon, Tappable, Text } from '../../components';
import { useUser } from '../../hooks/useUser';
import { useT } from '../../translation/useT';
import { admits, tabSpecs } from '../navigation/routes';

/** Shows only the tabs of the member's role. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const t = useT();
  const { role } = useUser();
  const current = state.routes[state.index]?.name;
  return (
    <Box
      role="tablist"
      flexDirection="row"
      backgroundColor="bar"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {tabSpecs
        .filter(tab => admits(tab.roles, role))
        .map(({ name, icon, activeIcon }) => {
          const active = name === current;
          const color = active ? 'accent' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              flex={1}
              minHeight={60}
              alignItems="center"
              justifyContent="center"
              gap="xs"
            >
              <Icon name={active ? activeIcon : icon} size={24} color={color} />
              <Text
                variant="caption"
                color={color}
                fontSize={11}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            </Tappable>
          );
        })}
    </Box>
  );
}
