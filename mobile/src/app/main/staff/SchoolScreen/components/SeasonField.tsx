import { shiftDate } from '@flight-school/domain/time';
import { useMemo, type ReactElement } from 'react';
import { Select } from '../../../../../components';
import type { Binding } from '../../../../../hooks/useForm';
import { useFormat } from '../../../../../hooks/useFormat';
import { useT } from '../../../../../translation/useT';

const COMMON_YEAR = { start: '2001-01-01', days: 365 };

/** Picks a day of the year, as `MM-DD`. */
export function SeasonField(field: Binding<string>): ReactElement {
  const t = useT();
  const format = useFormat();
  const options = useMemo(
    () =>
      Array.from({ length: COMMON_YEAR.days }, (_, day) => {
        const date = shiftDate(COMMON_YEAR.start, day);
        return { value: date.slice(5), label: format.pattern(date, 'd MMMM') };
      }),
    [format],
  );
  return (
    <Select
      label={t('admin.school.season')}
      hint={t('admin.school.seasonHint')}
      options={options}
      {...field}
    />
  );
}
