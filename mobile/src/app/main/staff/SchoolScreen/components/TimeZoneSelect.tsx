import { useMemo, type ReactElement } from 'react';
import { Select } from '../../../../../components';
import type { Binding } from '../../../../../hooks/useForm';
import { useRead } from '../../../../../hooks/useRead';
import { listTimeZones } from '../../../../../services/admin/adminService';
import { useT } from '../../../../../translation/useT';

const spaced = (zone: string): string => zone.replace(/_/g, ' ');

export function TimeZoneSelect(field: Binding<string>): ReactElement {
  const t = useT();
  const { data } = useRead(listTimeZones());
  const options = useMemo(
    () => (data?.items ?? []).map(value => ({ value, label: spaced(value) })),
    [data],
  );
  return (
    <Select
      label={t('admin.school.zone')}
      hint={t('admin.school.zoneHint')}
      options={options}
      valueLabel={spaced(field.value)}
      {...field}
    />
  );
}
