import {
  firstLessonIn,
  type AvailableStudent,
} from '@flight-school/domain/availability';
import {
  dateIn,
  shiftDate,
  toIsoSpan,
  toSpan,
} from '@flight-school/domain/time';
import { useState, type ReactElement } from 'react';
import {
  Button,
  DateField,
  IconButton,
  ListRow,
  ListScreen,
  Row,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow, useToday } from '../../../../hooks/useNow';
import { usePagedRead } from '../../../../hooks/useRead';
import { useSchool } from '../../../../hooks/useSchool';
import { listAvailableStudents } from '../../../../services/availability/availabilityService';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

interface StudentRowProps {
  range: AvailableStudent;
  date: string;
  now: number;
}

function StudentRow({ range, date, now }: StudentRowProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const school = useSchool();
  const navigation = useAppNavigation();
  const { userId, userName, bookable } = range;
  const span = toSpan(range);
  const lesson = bookable && firstLessonIn(span, date, school, now);
  const isWithinDay = [span.start, span.end - 1].every(
    instant => dateIn(instant, school.timeZone) === date,
  );
  return (
    <ListRow
      lit={bookable}
      caption={isWithinDay ? format.times(range) : format.span(range)}
      title={userName}
      detail={range.note ?? undefined}
      action={
        lesson && (
          <Button
            compact
            variant="quiet"
            label={t('availability.students.book')}
            spokenLabel={t('availability.students.bookFor', { userName })}
            onPress={() =>
              navigation.navigate('NewBooking', {
                userId,
                ...toIsoSpan(lesson),
              })
            }
          />
        )
      }
    />
  );
}

export function AvailableStudentsScreen(): ReactElement {
  const t = useT();
  const now = useNow();
  const today = useToday();
  const [date, setDate] = useState(today);
  return (
    <ListScreen
      query={usePagedRead(listAvailableStudents(date))}
      top={
        <Row gap="s" alignItems="flex-end">
          <DateField
            grow
            label={t('availability.day')}
            min={today}
            value={date}
            onChange={setDate}
          />
          <IconButton
            filled
            icon="chevron-left"
            label={t('availability.students.previousDay')}
            disabled={date <= today}
            onPress={() => setDate(shiftDate(date, -1))}
          />
          <IconButton
            filled
            icon="chevron-right"
            label={t('availability.students.nextDay')}
            onPress={() => setDate(shiftDate(date, 1))}
          />
        </Row>
      }
      renderItem={range => <StudentRow {...{ range, date, now }} />}
      empty={{
        icon: 'calendar-account-outline',
        title: t('availability.students.empty'),
        message: t('availability.students.emptyHint'),
      }}
    />
  );
}
