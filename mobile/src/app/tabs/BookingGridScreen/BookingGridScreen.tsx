import { dateSchema } from '@flight-school/domain/fields';
import { dateIn, shiftDate } from '@flight-school/domain/time';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { Loaded } from '../../../components';
import { Frame } from '../../../components/frames/Frame';
import {
  useNeighbourWeeks,
  useSchedule,
} from '../../../hooks/booking/useSchedule';
import { useDirectoryRead } from '../../../hooks/useDirectory';
import { useNow } from '../../../hooks/useNow';
import { useSchool } from '../../../hooks/useSchool';
import { useStyles } from '../../../styles/useStyles';
import { useAppNavigation, type TabParams } from '../../navigation/params';
import { Board } from './components/Board';
import { DayNavigator, type Zoom } from './components/DayNavigator';
import { Toolbar } from './components/Toolbar';
import { gridStyles, LABEL_WIDTH } from './styles/Grid.styles';
import { usePaging } from './usePaging';

interface Place {
  /** Null follows today, also past midnight. */
  date: string | null;
  zoom: Zoom;
  /** Counts jumps, after which the grid picks its own hours again. */
  jumps: number;
}

const linkedDate = (params: TabParams['Calendar']): string | null =>
  dateSchema.safeParse(params?.date).data ?? null;

export function BookingGridScreen(): ReactElement {
  const styles = useStyles(gridStyles);
  const navigation = useAppNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Calendar'>>();
  const now = useNow();
  const today = dateIn(now, useSchool().timeZone);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [place, setPlace] = useState<Place>(() => ({
    date: linkedDate(params),
    zoom: 'day',
    jumps: 0,
  }));
  const { zoom, jumps } = place;
  const date = place.date ?? today;

  const openDay = useCallback(
    (day: string | null) =>
      setPlace(last => ({ date: day, zoom: 'day', jumps: last.jumps + 1 })),
    [],
  );
  const [followed, setFollowed] = useState(params);
  if (params !== followed) {
    setFollowed(params);
    if (params?.date) {
      openDay(linkedDate(params));
    }
  }

  const turn = useCallback(
    (pages: number) =>
      setPlace(last => ({
        ...last,
        date: shiftDate(
          last.date ?? today,
          pages * (last.zoom === 'day' ? 1 : 7),
        ),
      })),
    [today],
  );
  const onZoom = useLatestCallback((next: Zoom) =>
    setPlace({ ...place, zoom: next }),
  );
  const onToday = useLatestCallback(() =>
    setPlace({ zoom, date: null, jumps: jumps + 1 }),
  );
  const onBook = useLatestCallback(() =>
    navigation.navigate('NewBooking', { date }),
  );
  const paging = usePaging(turn);
  const directory = useDirectoryRead();
  const week = useSchedule(date);
  useNeighbourWeeks(date, week.isSuccess);

  return (
    <Frame query={week}>
      <GestureDetector gesture={paging.swipe} touchAction="pan-y">
        <View
          {...paging.touches}
          style={styles.swiped}
          onLayout={({ nativeEvent: { layout } }) =>
            setWidth(last => layout.width || last)
          }
        >
          <DayNavigator
            date={date}
            zoom={zoom}
            onTurn={turn}
            onDate={picked => setPlace({ ...place, date: picked })}
          />
          <Toolbar {...{ zoom, onZoom, onToday, onBook }} />
          <Loaded query={directory}>
            {() => (
              <Loaded query={week}>
                {schedule => (
                  <Board
                    {...{ date, schedule, now, zoom, paging }}
                    viewWidth={width - LABEL_WIDTH}
                    resetKey={`${zoom} ${jumps}`}
                    onDay={openDay}
                  />
                )}
              </Loaded>
            )}
          </Loaded>
        </View>
      </GestureDetector>
    </Frame>
  );
}
