import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  StyleSheet,
  type RefreshControlProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshReads } from '../../services/queryClient';
import { TOP_BAR_HEIGHT } from '../../styles/spacing';
import { useColors } from '../../styles/useStyles';
import { Box } from '../ui/Box';
import { FreshnessNotice } from './FreshnessNotice';
import type { Read } from './Loaded';

export interface FrameProps {
  /** Replaces the title that the area declares. */
  title?: string;
  /** An IconButton at the right of the header. */
  action?: ReactNode;
  /** Pinned under the header, such as a search box or filters. */
  top?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { accent } = useColors();
  const [pulled, setPulled] = useState(false);
  const refresh = (): void => {
    setPulled(true);
    refreshReads().finally(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={refresh}
      tintColor={accent}
      colors={[accent]}
    />
  );
}

/** What every screen has, whether it scrolls, lists or draws for itself. */
export function Frame({
  title,
  action,
  top,
  footer,
  query,
  children,
}: FrameProps & { query?: Read<unknown>; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const overTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  // Setting options draws the navigator again, so a screen that has none sets none.
  const hasSetOptions = useRef(false);
  useLayoutEffect(() => {
    if (title !== undefined || action || hasSetOptions.current) {
      hasSetOptions.current = true;
      navigation.setOptions({
        headerTitle: title,
        headerRight: action ? () => action : undefined,
      });
    }
  }, [navigation, title, action]);

  // Screens stay mounted under others, so coming back is the moment to look again.
  const refreshIfStale = useEffectEvent(() => {
    if (query?.isStale) {
      query.refetch({ cancelRefetch: false });
    }
  });
  useEffect(
    () => navigation.addListener('focus', () => refreshIfStale()),
    [navigation],
  );

  return (
    <Box
      flex={1}
      backgroundColor="page"
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: overTabBar ? undefined : insets.bottom,
      }}
    >
      <KeyboardAvoidingView
        style={styles.fill}
        behavior="padding"
        keyboardVerticalOffset={insets.top + TOP_BAR_HEIGHT}
      >
        <FreshnessNotice query={query} />
        {top ? (
          <Box paddingHorizontal="l" paddingVertical="s" gap="s">
            {top}
          </Box>
        ) : null}
        <Box flex={1}>{children}</Box>
        {footer ? (
          <Box
            paddingHorizontal="l"
            paddingVertical="m"
            gap="s"
            borderTopWidth={1}
            borderColor="border"
          >
            {footer}
          </Box>
        ) : null}
      </KeyboardAvoidingView>
    </Box>
  );
}
