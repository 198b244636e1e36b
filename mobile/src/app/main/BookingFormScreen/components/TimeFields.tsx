import { MAX_AHEAD_MS } from '@flight-school/domain/bookingTimes';
import {
  clockIn,
  dateIn,
  daysBetween,
  instantAtClock,
  MINUTE_MS,
  minutesIn,
  shiftDate,
  type Span,
} from '@flight-school/domain/time';
import { useState, type ReactElement } from 'react';
import {
  Box,
  DateField,
  Row,
  Segmented,
  Tappable,
  Text,
  TimeField,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSchool } from '../../../../hooks/useSchool';
import { spacing } from '../../../../styles/spacing';
import { useT } from '../../../../translation/useT';

const USUAL_LENGTHS_MIN = [30, 60, 90, 120];

interface TimeFieldsProps {
  span: Span;
  now: number;
  onChange(span: Span): void;
}

/** A new date keeps both times of day, and a new start keeps the length. */
export function TimeFields({
  span,
  now,
  onChange,
}: TimeFieldsProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { timeZone, opensAt, closesAt } = useSchool();
  const { start, end } = span;
  const at = (day: string, clock: string): number =>
    instantAtClock(day, clock, timeZone);

  const date = dateIn(start, timeZone);
  const startClock = clockIn(start, timeZone);
  // An end at midnight reads as 24:00 of the day before.
  const endDate = dateIn(end - 1, timeZone);
  const endClock = clockIn(end, timeZone).replace('00:00', '24:00');
  const [askedForEndDate, setAskedForEndDate] = useState(false);
  const hasEndDate = askedForEndDate || endDate !== date;
  const length = minutesIn(span);

  return (
    <>
      <DateField
        label={t('booking.fields.date')}
        value={date}
        min={dateIn(now, timeZone)}
        max={dateIn(now + MAX_AHEAD_MS, timeZone)}
        onChange={day =>
          onChange({
            start: at(day, startClock),
            end: at(shiftDate(day, daysBetween(date, endDate)), endClock),
          })
        }
      />
      <Box gap="s">
        <Row>
          <TimeField
            grow
            label={t('booking.fields.start')}
            value={startClock}
            min={opensAt}
            max={closesAt}
            onChange={clock =>
              onChange({
                start: at(date, clock),
                end: at(date, clock) + end - start,
              })
            }
          />
          <TimeField
            grow
            label={t('booking.fields.end')}
            value={endClock}
            min={hasEndDate ? opensAt : startClock}
            max={closesAt}
            onChange={clock => onChange({ start, end: at(endDate, clock) })}
          />
        </Row>
        {!hasEndDate && (
          <Segmented
            hideLabel
            label={t('booking.fields.length')}
            value={length}
            options={USUAL_LENGTHS_MIN.map(value => ({
              value,
              label: format.duration(value),
            }))}
            onChange={minutes =>
              onChange({ start, end: start + minutes * MINUTE_MS })
            }
          />
        )}
        {hasEndDate ? (
          <DateField
            label={t('booking.fields.endDate')}
            hint={`${t('booking.fields.length')}: ${format.duration(length)}`}
            value={endDate}
            min={date}
            onChange={day => onChange({ start, end: at(day, endClock) })}
          />
        ) : (
          <Tappable
            onPress={() => setAskedForEndDate(true)}
            alignSelf="flex-end"
            justifyContent="center"
            style={{ marginTop: -spacing.s, marginBottom: -spacing.l }}
          >
            <Text variant="smallLabel" color="accent">
              {t('booking.form.otherDay')}
            </Text>
          </Tappable>
        )}
      </Box>
    </>
  );
}
