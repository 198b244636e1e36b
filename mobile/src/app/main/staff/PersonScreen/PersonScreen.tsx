import type { IssuedCode } from '@flight-school/domain/auth';
import type { User } from '@flight-school/domain/people';
import { useState, type ReactElement } from 'react';
import {
  Badge,
  Banner,
  Box,
  Button,
  Card,
  Dialog,
  Fact,
  IconButton,
  Screen,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useRead } from '../../../../hooks/useRead';
import { useWrite } from '../../../../hooks/useWrite';
import {
  changePerson,
  issueCode,
  readPerson,
} from '../../../../services/admin/adminService';
import { askToConfirm } from '../../../../store/confirmation';
import { useT } from '../../../../translation/useT';
import { useAppNavigation, type ScreenProps } from '../../../navigation/params';
import { roleLooks } from '../PeopleScreen/roleLooks';

function RecordLinks({ userId }: { userId: string }): ReactElement {
  const t = useT();
  const { navigate } = useAppNavigation();
  return (
    <Box gap="s">
      <Card
        icon="wallet-outline"
        tone="violet"
        title={t('admin.people.wallet')}
        detail={t('admin.people.walletHint')}
        onPress={() => navigate('MemberWallet', { userId })}
      />
      <Card
        icon="school-outline"
        title={t('admin.people.training')}
        onPress={() => navigate('MemberTraining', { userId })}
      />
      <Card
        icon="notebook-outline"
        title={t('admin.people.log')}
        onPress={() => navigate('FlightLog', { userId })}
      />
      <Card
        icon="card-account-details-outline"
        tone="orange"
        title={t('documents.title')}
        onPress={() => navigate('MemberDocuments', { userId })}
      />
    </Box>
  );
}

function CodeButton({ person }: { person: User }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [issued, setIssued] = useState<IssuedCode | null>(null);
  const issue = useWrite(issueCode, { refreshes: [], onSuccess: setIssued });
  const close = (): void => setIssued(null);
  return (
    <>
      <Button
        variant="quiet"
        icon="key-outline"
        label={t('admin.code.issue')}
        busy={issue.isPending}
        onPress={() => issue.fire(person.id)}
      />
      {issued && (
        <Dialog
          icon="key-outline"
          title={t('admin.code.title')}
          onClose={close}
          actions={[{ label: t('common.done'), onPress: close }]}
          message={t('admin.code.message', {
            email: person.email,
            until: format.time(issued.expiresAt),
          })}
        >
          <Text
            selectable
            variant="display"
            textAlign="center"
            letterSpacing={6}
          >
            {issued.code}
          </Text>
        </Dialog>
      )}
    </>
  );
}

function ActivityButton({ person }: { person: User }): ReactElement {
  const t = useT();
  const setActive = useWrite((active: boolean) =>
    changePerson(person.id, { active }),
  );

  async function toggle(): Promise<void> {
    const agreed =
      !person.active ||
      (await askToConfirm({
        title: t('admin.people.deactivateTitle', { name: person.name }),
        message: t('admin.people.deactivateMessage'),
        confirmLabel: t('admin.people.deactivate'),
        destructive: true,
      }));
    if (agreed) {
      setActive.fire(!person.active);
    }
  }

  return (
    <Button
      variant={person.active ? 'quietDanger' : 'quiet'}
      label={t(
        person.active ? 'admin.people.deactivate' : 'admin.people.reactivate',
      )}
      busy={setActive.isPending}
      onPress={toggle}
    />
  );
}

export function PersonScreen({
  navigation,
  route,
}: ScreenProps<'Person'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id } = route.params;
  return (
    <Screen
      query={useRead(readPerson(id))}
      action={
        <IconButton
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('EditPerson', { id })}
        />
      }
    >
      {person => (
        <>
          <Card
            {...roleLooks[person.role]}
            title={person.name}
            detail={t(`common.roles.${person.role}`)}
            right={!person.active && <Badge label={t('admin.inactive')} />}
          >
            <Fact label={t('account.email')}>{person.email}</Fact>
            <Fact label={t('account.phone')}>{person.phone}</Fact>
            <Fact label={t('admin.people.added')}>
              {format.date(person.createdAt)}
            </Fact>
          </Card>
          {person.role !== 'staff' && <RecordLinks userId={id} />}
          {person.active && !person.hasPassword && (
            <Banner message={t('admin.people.noPassword')} />
          )}
          {person.active && <CodeButton person={person} />}
          <ActivityButton person={person} />
        </>
      )}
    </Screen>
  );
}
