import type { ReactElement } from 'react';
import { Card } from '../../../components';
import { useUser } from '../../../hooks/useUser';
import { useT } from '../../../translation/useT';
import { useAppNavigation } from '../../navigation/params';
import { Syllabus } from './components/Syllabus';

export function TrainingScreen(): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Syllabus userId={useUser().id}>
      {() => (
        <Card
          icon="notebook-outline"
          title={t('log.title')}
          onPress={() => navigation.navigate('FlightLog')}
        />
      )}
    </Syllabus>
  );
}
