import {
  introReferenceSchema,
  type IntroBooking,
} from '@flight-school/domain/intro';
import { useState, type ReactElement } from 'react';
import { CodeField, Field, FormScreen, Text } from '../../../components';
import { GuestBooking } from '../../../components/intro/GuestBooking';
import { useForm } from '../../../hooks/useForm';
import { useWrite } from '../../../hooks/useWrite';
import { lookUpIntro } from '../../../services/intro/introService';
import { useT } from '../../../translation/useT';
import type { ScreenProps } from '../../navigation/params';

export function IntroLookUpScreen({
  navigation,
}: ScreenProps<'IntroLookUp'>): ReactElement {
  const t = useT();
  const [booking, setBooking] = useState<IntroBooking>();
  const lookUp = useWrite(lookUpIntro, {
    refreshes: [],
    onSuccess: setBooking,
  });
  const form = useForm({
    initial: { refCode: '', contact: '' },
    schema: introReferenceSchema,
    onSubmit: lookUp.run,
    guard: false,
  });

  return booking ? (
    <GuestBooking
      found={booking}
      title={t('intro.yours')}
      onDone={navigation.popToTop}
    />
  ) : (
    <FormScreen form={form} submit={{ label: t('intro.find') }}>
      <Text color="muted">{t('intro.lookUpLead')}</Text>
      <CodeField
        letters
        label={t('intro.refCode')}
        {...form.field('refCode')}
      />
      <Field
        label={t('intro.contact')}
        kind="email"
        {...form.field('contact')}
      />
    </FormScreen>
  );
}
