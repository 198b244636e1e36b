import type { ReactElement } from 'react';
import { Button, Card, Row } from '../../../components';
import { useUser } from '../../../hooks/useUser';
import { useT } from '../../../translation/useT';
import type { ScreenProps } from '../../navigation/params';
import { Syllabus } from '../../tabs/TrainingScreen/components/Syllabus';

export function MemberTrainingScreen({
  navigation,
  route: { params },
}: ScreenProps<'MemberTraining'>): ReactElement {
  const t = useT();
  const { role } = useUser();
  return (
    <Syllabus userId={params.userId}>
      {({ instructors }) => (
        <>
          <Row gap="s">
            <Button
              grow
              compact
              variant="quiet"
              label={t('log.title')}
              onPress={() => navigation.navigate('FlightLog', params)}
            />
            <Button
              grow
              compact
              variant="quiet"
              label={t('common.tabs.Wallet')}
              onPress={() => navigation.navigate('MemberWallet', params)}
            />
          </Row>
          {role === 'staff' && (
            <Card
              icon="account-tie-hat-outline"
              tone="teal"
              title={t('training.assign.title')}
              detail={
                instructors.map(({ name }) => name).join(', ') ||
                t('training.assign.nobody')
              }
              onPress={() => navigation.navigate('AssignInstructors', params)}
            />
          )}
        </>
      )}
    </Syllabus>
  );
}
