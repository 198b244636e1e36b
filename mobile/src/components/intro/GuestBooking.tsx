import { isLiveIntro, type IntroBooking } from '@flight-school/domain/intro';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useWrite } from '../../hooks/useWrite';
import { cancelIntro } from '../../services/intro/introService';
import { askToConfirm } from '../../store/confirmation';
import { useT } from '../../translation/useT';
import { Screen } from '../frames/Screen';
import { Banner } from '../ui/Banner';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Card, Fact } from '../ui/Card';
import { Text } from '../ui/Text';
import { INTRO_TONES, IntroBadge } from './IntroBadge';

interface GuestBookingProps {
  found: IntroBooking;
  title: string;
  onDone(): void;
}

/** What a guest sees of their request, after sending it or looking it up. */
export function GuestBooking({
  found,
  title,
  onDone,
}: GuestBookingProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [booking, setBooking] = useState(found);
  const cancel = useWrite(cancelIntro, { onSuccess: setBooking });
  const { refCode, contact, status, heldUntil, cancelledBy } = booking;
  const state = cancelledBy === 'staff' ? 'declined' : status;

  async function askToCancel(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('intro.cancelQuestion'),
      message: format.span(booking),
      confirmLabel: t('intro.cancelYes'),
      cancelLabel: t('intro.keep'),
      destructive: true,
    });
    if (agreed) {
      cancel.fire({ refCode, contact });
    }
  }

  return (
    <Screen
      title={title}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <Card>
        <Box alignItems="center" gap="xs" paddingVertical="m">
          <Text variant="note">{t('intro.refCode')}</Text>
          <Text
            role="heading"
            aria-level={2}
            variant="display"
            color="accent"
            letterSpacing={4}
            selectable
          >
            {refCode}
          </Text>
          <Text variant="note" textAlign="center">
            {t('intro.keepCode')}
          </Text>
        </Box>
      </Card>
      <Banner
        tone={status === 'requested' ? 'neutral' : INTRO_TONES[status]}
        message={t(`intro.next.${state}`)}
      />
      <Card>
        <Fact label={t('intro.state')}>
          <IntroBadge status={status} />
        </Fact>
        <Fact label={t('intro.when')}>{format.span(booking)}</Fact>
        <Fact label={t('intro.heldUntil')}>
          {heldUntil && format.time(heldUntil)}
        </Fact>
        <Fact label={t('intro.name')}>{booking.name}</Fact>
        <Fact label={t('intro.contact')}>{contact}</Fact>
      </Card>
      {isLiveIntro(status) && (
        <Button
          variant="quietDanger"
          label={t('intro.cancel')}
          busy={cancel.isPending}
          onPress={askToCancel}
        />
      )}
    </Screen>
  );
}
