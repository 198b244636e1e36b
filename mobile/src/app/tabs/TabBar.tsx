import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, Icon, Tappable, Text } from '../../components';
import { useUser } from '../../hooks/useUser';
import { useT } from '../../translation/useT';
import { admits, tabSpecs, type TabSpec } from '../navigation/routes';

interface TabProps {
  tab: TabSpec;
  active: boolean;
  onOpen(name: string): void;
}

const Tab = memo(
  ({
    tab: { name, icon, activeIcon },
    active,
    onOpen,
  }: TabProps): ReactElement => {
    const t = useT();
    const color = active ? 'accent' : 'muted';
    return (
      <Tappable
        role="tab"
        aria-selected={active}
        onPress={() => onOpen(name)}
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
  },
);

/** Shows only the tabs of the member's role. */
export function TabBar({
  current,
  onOpen,
}: Pick<TabProps, 'onOpen'> & { current: string | undefined }): ReactElement {
  const insets = useSafeAreaInsets();
  const { role } = useUser();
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
        .map(tab => (
          <Tab
            key={tab.name}
            {...{ tab, onOpen }}
            active={tab.name === current}
          />
        ))}
    </Box>
  );
}
