import type { ReactElement } from 'react';
import { Card, ListRow } from '../../../components';
import { useDirectory } from '../../../hooks/useDirectory';
import { useT } from '../../../translation/useT';
import { useAppNavigation } from '../../navigation/params';
import { MemberList } from './components/MemberList';

export function StudentsScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const total = useDirectory().exercises.length;
  return (
    <MemberList
      header={
        <Card
          icon="calendar-account-outline"
          tone="teal"
          title={t('availability.students.title')}
          onPress={() => navigation.navigate('AvailableStudents')}
        />
      }
      renderMember={({ id, name, role, exercisesCompleted: done }) => (
        <ListRow
          caption={t(`common.roles.${role}`)}
          title={name}
          detail={
            total > 0 && (role === 'student' || done > 0)
              ? t('training.students.progress', { done, total })
              : undefined
          }
          icon="school-outline"
          onPress={() => navigation.navigate('MemberTraining', { userId: id })}
        />
      )}
    />
  );
}
