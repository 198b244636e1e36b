import { isEmailAddress, isPhoneNumber } from '@flight-school/domain/contacts';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Row } from '../../../../components';
import { useT } from '../../../../translation/useT';
import { showError } from '../../../../utils/toast';

const open = (url: string): unknown => Linking.openURL(url).catch(showError);

/** A contact from the CRM may hold both an address and a number. */
export function ContactButtons({
  contact,
}: {
  contact: string;
}): ReactElement | null {
  const t = useT();
  const parts = contact.split(', ');
  const phone = parts.find(isPhoneNumber)?.replace(/[^+\d]/g, '');
  const email = parts.find(isEmailAddress)?.trim();
  const look = { grow: true, compact: true, variant: 'quiet' } as const;
  return phone || email ? (
    <Row gap="s">
      {phone ? (
        <Button
          {...look}
          icon="phone-outline"
          label={t('crm.call')}
          onPress={() => open(`tel:${phone}`)}
        />
      ) : null}
      {email ? (
        <Button
          {...look}
          icon="email-outline"
          label={t('crm.write')}
          onPress={() => open(`mailto:${email}`)}
        />
      ) : null}
    </Row>
  ) : null;
}
