import type { ReactElement } from 'react';
import { Card, ListRow, Box } from '../../../../components';
import { useDirectoryRead } from '../../../../hooks/useDirectory';
import { usePagedRead } from '../../../../hooks/useRead';
import { listPeople } from '../../../../services/admin/adminService';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

/** What a new school needs before anyone can book. Gone once it has an aircraft and someone to fly it. */
export function FirstSteps(): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const { data: directory } = useDirectoryRead();
  const { data: people } = usePagedRead(listPeople());
  if (!directory || !people) {
    return null;
  }
  const hasAircraft = directory.aircraft.length > 0;
  const hasFlyer = people.some(
    ({ role }) => role === 'student' || role === 'pilot',
  );
  if (hasAircraft && hasFlyer) {
    return null;
  }

  const steps = [
    {
      name: 'aircraft',
      done: hasAircraft,
      open: () => navigation.navigate('NewAircraft'),
    },
    {
      name: 'instructor',
      done: directory.instructors.length > 0,
      open: () => navigation.navigate('NewPerson', { role: 'instructor' }),
    },
    {
      name: 'member',
      done: hasFlyer,
      open: () => navigation.navigate('NewPerson'),
    },
  ] as const;
  return (
    <Card
      icon="flag-checkered"
      title={t('admin.steps.title')}
      detail={t('admin.steps.detail')}
    >
      <Box>
        {steps.map(({ name, done, open }) => (
          <ListRow
            key={name}
            lit={!done}
            title={t(`admin.steps.${name}`)}
            detail={t(done ? 'common.done' : `admin.steps.${name}Hint`)}
            icon={done ? 'check' : 'plus'}
            tone={done ? 'success' : 'accent'}
            onPress={open}
          />
        ))}
      </Box>
    </Card>
  );
}
