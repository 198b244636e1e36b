import {
  isLiveIntro,
  type StaffIntroBooking,
} from '@flight-school/domain/intro';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  Card,
  DeleteAction,
  Fact,
  Row,
  Screen,
  Text,
} from '../../../../components';
import { IntroBadge } from '../../../../components/intro/IntroBadge';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useClose } from '../../../../hooks/useClose';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow } from '../../../../hooks/useNow';
import { useRead } from '../../../../hooks/useRead';
import { useWrite } from '../../../../hooks/useWrite';
import {
  decideIntro,
  eraseIntro,
  readIntro,
} from '../../../../services/intro/introService';
import { cacheReply } from '../../../../services/queryClient';
import { askToConfirm } from '../../../../store/confirmation';
import { useT } from '../../../../translation/useT';
import { showToast } from '../../../../utils/toast';
import { useAppNavigation, type ScreenProps } from '../../../navigation/params';
import { ContactButtons } from '../components/ContactButtons';
import { ENTITIES } from '../entities';

interface IntroProps {
  intro: StaffIntroBooking;
}

function Decisions({ intro }: IntroProps): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const { id, status } = intro;
  const hasStarted = Date.parse(intro.start) <= useNow();
  const isMailed = intro.getsMail && !hasStarted;
  const isRequest = status === 'requested';
  const end = useWrite((verb: 'decline' | 'flown') => decideIntro(id, verb), {
    onSuccess(ended) {
      cacheReply(readIntro(id), ended);
      showToast(t(`intro.status.${ended.status}`), ended.name);
    },
  });
  const declineLabel = t(isRequest ? 'intro.staff.decline' : 'intro.cancel');

  async function decline(): Promise<void> {
    const agreed = await askToConfirm({
      title: t(
        isRequest ? 'intro.staff.declineQuestion' : 'intro.cancelQuestion',
      ),
      message: t(`intro.staff.${isMailed ? 'guestMailed' : 'tellGuest'}`),
      confirmLabel: declineLabel,
      cancelLabel: t('intro.keep'),
      destructive: true,
    });
    if (agreed) {
      end.fire('decline');
    }
  }

  return (
    <>
      {!isRequest && hasStarted && (
        <Button
          label={t('intro.staff.markFlown')}
          busy={end.isPending}
          onPress={() => end.fire('flown')}
        />
      )}
      <Row gap="s">
        <Button
          grow
          variant="quietDanger"
          label={declineLabel}
          onPress={decline}
        />
        <Button
          grow
          variant={isRequest || intro.displaced ? 'primary' : 'quiet'}
          label={t(isRequest ? 'intro.staff.confirm' : 'intro.staff.move')}
          onPress={() => navigation.navigate('IntroPlan', { id })}
        />
      </Row>
    </>
  );
}

function Details({ intro }: IntroProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { findAircraft, findInstructor } = useDirectory();
  const { status, heldUntil, cancelledBy, leadId } = intro;
  return (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {intro.name}
      </Text>
      {intro.displaced && (
        <Banner tone="error" message={t('intro.staff.displacedHint')} />
      )}
      {status === 'requested' && !heldUntil && (
        <Banner tone="warning" message={t('intro.staff.notHeld')} />
      )}
      <Card>
        <Fact label={t('intro.state')}>
          <IntroBadge status={status} />
        </Fact>
        <Fact label={t('intro.staff.cancelledBy')}>
          {cancelledBy && t(`intro.staff.by.${cancelledBy}`)}
        </Fact>
        <Fact label={t('intro.when')}>{format.span(intro)}</Fact>
        <Fact label={t('intro.heldUntil')}>
          {heldUntil && format.time(heldUntil)}
        </Fact>
        <Fact label={t('intro.staff.aircraft')}>
          {findAircraft(intro.aircraftId)?.registration}
        </Fact>
        <Fact label={t('common.roles.instructor')}>
          {findInstructor(intro.instructorId)?.name}
        </Fact>
        <Fact label={t('intro.refCode')}>{intro.refCode}</Fact>
      </Card>
      <Card>
        <Fact label={t('intro.contact')}>{intro.contact}</Fact>
        <Fact label={t('intro.weight')}>
          {`${intro.weightKg} ${t('intro.kg')}`}
        </Fact>
        <Fact label={t('intro.staff.consentAt')}>
          {format.dateTime(intro.consentAt)}
        </Fact>
        <ContactButtons contact={intro.contact} />
      </Card>
      <Card
        icon={ENTITIES.lead.icon}
        tone={ENTITIES.lead.tone}
        title={t('intro.staff.lead')}
        onPress={() =>
          navigation.push('StaffRecord', { entity: 'lead', id: leadId })
        }
      />
    </>
  );
}

export function IntroDetailScreen({
  route,
}: ScreenProps<'IntroDetail'>): ReactElement {
  const t = useT();
  const close = useClose();
  const { id } = route.params;
  const query = useRead(readIntro(id));
  return (
    <Screen
      query={query}
      action={
        query.data &&
        !isLiveIntro(query.data.status) && (
          <DeleteAction
            label={t('intro.staff.erase')}
            question={t('intro.staff.eraseQuestion')}
            message={t('intro.staff.eraseMessage')}
            call={eraseIntro(id)}
            onDeleted={close}
          />
        )
      }
      footer={intro => isLiveIntro(intro.status) && <Decisions intro={intro} />}
    >
      {intro => <Details intro={intro} />}
    </Screen>
  );
}
