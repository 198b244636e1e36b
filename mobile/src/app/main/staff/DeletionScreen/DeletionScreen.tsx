import type { DeletionReview } from '@flight-school/domain/deletion';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Fact,
  Screen,
  Section,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useRead } from '../../../../hooks/useRead';
import { useWrite } from '../../../../hooks/useWrite';
import {
  carryOutDeletion,
  reviewDeletion,
} from '../../../../services/deletion/deletionService';
import { eraseStoredReplies } from '../../../../services/queryStorage';
import { askToConfirm } from '../../../../store/confirmation';
import { useT } from '../../../../translation/useT';
import { showToast } from '../../../../utils/toast';
import type { ScreenProps } from '../../../navigation/params';
import { roleLooks } from '../PeopleScreen/roleLooks';
import { CrmRecords, LooseEnds } from './components/Checklist';

const EFFECTS = ['comingBookings', 'lessons', 'introRequests'] as const;

export function DeletionScreen({
  navigation,
  route,
}: ScreenProps<'Deletion'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const { userId } = route.params;
  const carryOut = useWrite(carryOutDeletion, {
    async onSuccess() {
      // Any reply stored on this phone may name the person.
      await eraseStoredReplies('school').catch(console.warn);
      showToast(t('deletion.review.done'));
      navigation.popTo('Deletions');
    },
  });

  async function ask({ name }: DeletionReview): Promise<void> {
    const agreed = await askToConfirm({
      title: t('deletion.review.confirmTitle', { name }),
      message: t('deletion.review.confirmMessage'),
      confirmLabel: t('deletion.review.confirm'),
      destructive: true,
    });
    if (agreed) {
      carryOut.fire(userId);
    }
  }

  return (
    <Screen
      query={useRead(reviewDeletion(userId), { persist: false })}
      footer={review => (
        <Button
          variant="danger"
          label={t('deletion.review.carryOut')}
          busy={carryOut.isPending}
          onPress={() => ask(review)}
        />
      )}
    >
      {review => (
        <>
          <Card
            {...roleLooks[review.role]}
            title={review.name}
            detail={t(`common.roles.${review.role}`)}
          >
            <Fact label={t('account.email')}>{review.email}</Fact>
            <Fact label={t('account.phone')}>{review.phone}</Fact>
            <Fact label={t('deletion.review.requested')}>
              {format.date(review.requestedAt)}
            </Fact>
          </Card>
          <LooseEnds review={review} />
          <CrmRecords review={review} />
          <Section title={t('deletion.effects.title')}>
            {EFFECTS.filter(effect => review[effect] > 0).map(effect => (
              <Text key={effect}>
                {t(`deletion.effects.${effect}`, { count: review[effect] })}
              </Text>
            ))}
            <Text variant="note">{t('deletion.effects.always')}</Text>
          </Section>
        </>
      )}
    </Screen>
  );
}
