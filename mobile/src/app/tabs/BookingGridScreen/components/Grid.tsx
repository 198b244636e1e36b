import {
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { usePullToRefresh } from '../../../../components/frames/Frame';
import { useStyles } from '../../../../styles/useStyles';
import type { GridRow } from '../../../../utils/calendar/rows';
import { GROUP_HEIGHT, gridStyles, ROW_HEIGHT } from '../styles/Grid.styles';
import type { Paging } from '../usePaging';
import { Deferred, type Extent } from './Deferred';
import { LegendButton } from './Legend';
import { GroupLabel, Line, RowLabel } from './RowLabel';

/** What the day or the week draws in the grid. */
export interface Sheet {
  /** Changes with the page. */
  id: string;
  width: number;
  header: ReactNode;
  backdrop: ReactNode;
  /** Written beside each group's heading. */
  caption?: string;
  /** Given `sight`, it may leave out what lies beyond that. */
  renderLane(row: GridRow, sight: Extent | undefined): ReactNode;
  /** Where to scroll sideways, unless the user has chosen a place. */
  startX: number;
}

interface GridProps {
  rows: readonly GridRow[];
  sheet: Sheet;
  paging: Paging;
  viewWidth: number;
  /** When this changes, the grid returns to the sheet's `startX`. */
  resetKey: string;
}

/** Rows are drawn and dropped this many points at a time. */
const WINDOW_STEP = 2 * ROW_HEIGHT;

/** The least that the bars above and below take, for a guess before the grid is measured. */
const ROOM_TAKEN = 250;

function placeRows(rows: readonly GridRow[]): {
  placed: { row: GridRow; top: number; opensGroup: boolean }[];
  height: number;
} {
  let height = 0;
  const placed = rows.map((row, index) => {
    const opensGroup = row.group !== rows[index - 1]?.group;
    height += ROW_HEIGHT + (opensGroup ? GROUP_HEIGHT : 0);
    return { row, top: height - ROW_HEIGHT, opensGroup };
  });
  return { placed, height };
}

/** Lanes that scroll both ways under a pinned header and beside pinned labels. */
export function Grid({
  rows,
  sheet,
  paging,
  viewWidth,
  resetKey,
}: GridProps): ReactElement {
  const styles = useStyles(gridStyles);
  const pullToRefresh = usePullToRefresh();
  const screen = useWindowDimensions();
  const [windowTop, setWindowTop] = useState(0);
  const viewport = useRef<{ y: number; height?: number }>({ y: 0 });
  const { scroller, scrolledX, animatedX: x } = paging;

  const { onScroll, followScroll } = useMemo(
    () => ({
      followScroll: { transform: [{ translateX: Animated.multiply(x, -1) }] },
      onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
          scrolledX.current = nativeEvent.contentOffset.x;
        },
      }),
    }),
    [scrolledX, x],
  );

  const { width, startX } = sheet;
  const placedAt = useRef({ resetKey: '', x: 0 });
  const isLeftAlone = Math.abs(scrolledX.current - placedAt.current.x) < 2;
  const returnsToStart =
    placedAt.current.resetKey !== resetKey ||
    (isLeftAlone && placedAt.current.x !== startX);
  useLayoutEffect(() => {
    if (returnsToStart) {
      placedAt.current = { resetKey, x: startX };
      scrolledX.current = startX;
      scroller.current?.scrollTo({ x: startX, animated: false });
    }
  });

  // A new page is drawn in two passes: what is in sight, and then what lies round it.
  const isFirstPass = useDeferredValue(sheet.id, null) !== sheet.id;
  const left = returnsToStart ? startX : scrolledX.current;
  const sight = isFirstPass ? { from: left, to: left + viewWidth } : undefined;
  const { placed, height } = useMemo(() => placeRows(rows), [rows]);
  const { y, height: viewHeight = screen.height - ROOM_TAKEN } =
    viewport.current;
  const isNear = (top: number): boolean =>
    top >= windowTop - WINDOW_STEP &&
    top < windowTop + viewHeight + 2 * WINDOW_STEP;
  const rowSight = sight && { from: y, to: y + viewHeight };
  const shown = placed.filter(({ top }) => isNear(top));

  return (
    <>
      <View style={styles.head}>
        <LegendButton />
        <View style={styles.window}>
          <Animated.View
            style={[styles.fill, styles.across, { width }, followScroll]}
          >
            {sheet.header}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        contentContainerStyle={styles.across}
        refreshControl={pullToRefresh}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent: { layout } }) => {
          viewport.current.height = layout.height || undefined;
        }}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          viewport.current.y = contentOffset.y;
          setWindowTop(Math.floor(contentOffset.y / WINDOW_STEP) * WINDOW_STEP);
        }}
      >
        <View style={[styles.labels, { height }]}>
          {shown.map(({ row, top, opensGroup }) => [
            opensGroup && (
              <GroupLabel
                key={row.group}
                group={row.group}
                top={top - GROUP_HEIGHT}
              />
            ),
            <Deferred
              key={row.id}
              from={top}
              to={top + ROW_HEIGHT}
              sight={rowSight}
            >
              <RowLabel row={row} top={top} />
            </Deferred>,
          ])}
        </View>
        <View style={styles.fill}>
          <GestureDetector gesture={paging.scroll}>
            <Animated.ScrollView
              ref={scroller}
              horizontal
              bounces={false}
              overScrollMode="never"
              showsHorizontalScrollIndicator={false}
              scrollEventThrottle={1}
              onScroll={onScroll}
              onContentSizeChange={() =>
                scroller.current?.scrollTo({
                  x: scrolledX.current,
                  animated: false,
                })
              }
            >
              <View style={[styles.lanes, { width, height }]}>
                {sheet.backdrop}
                {shown.map(({ row, top, opensGroup }) => [
                  opensGroup && (
                    <View
                      key={row.group}
                      style={[
                        styles.row,
                        styles.group,
                        styles.label,
                        { top: top - GROUP_HEIGHT },
                      ]}
                    >
                      {sheet.caption && (
                        <Animated.View
                          style={{ transform: [{ translateX: x }] }}
                        >
                          <Line style={styles.detail}>{sheet.caption}</Line>
                        </Animated.View>
                      )}
                    </View>
                  ),
                  <Deferred
                    key={row.id}
                    from={top}
                    to={top + ROW_HEIGHT}
                    sight={rowSight}
                  >
                    <View style={[styles.row, styles.across, { top }]}>
                      {sheet.renderLane(row, sight)}
                    </View>
                  </Deferred>,
                ])}
              </View>
            </Animated.ScrollView>
          </GestureDetector>
        </View>
      </ScrollView>
    </>
  );
}
