import {
  mayCorrectEntry,
  mayLowerDebit,
  type LogEntry,
} from '@flight-school/domain/flightLog';
import type { ReactElement } from 'react';
import { Button, Row, Text } from '../../../../../components';
import { useClose } from '../../../../../hooks/useClose';
import { useNow } from '../../../../../hooks/useNow';
import { useUser } from '../../../../../hooks/useUser';
import { useWrite } from '../../../../../hooks/useWrite';
import { deletePrivateEntry } from '../../../../../services/log/logService';
import { askToConfirm } from '../../../../../store/confirmation';
import { useT } from '../../../../../translation/useT';
import { showToast } from '../../../../../utils/toast';
import { useAppNavigation } from '../../../../navigation/params';

export function SchoolActions({ entry }: { entry: LogEntry }): ReactElement {
  const t = useT();
  const user = useUser();
  const now = useNow();
  const navigation = useAppNavigation();
  const { id, bookingId } = entry;
  const filedAt = Date.parse(entry.filedAt);
  const corrections = mayCorrectEntry(user, { ...entry, filedAt }, now) ? (
    <Row gap="s">
      <Button
        grow
        variant="quiet"
        label={t('log.amend.action')}
        onPress={() => navigation.navigate('AmendEntry', { id })}
      />
      {mayLowerDebit(user, entry.userId) && (
        <Button
          grow
          variant="quietDanger"
          label={t('log.void.action')}
          onPress={() => navigation.navigate('VoidEntry', { id })}
        />
      )}
    </Row>
  ) : (
    <Text variant="note" textAlign="center">
      {t('log.askStaff')}
    </Text>
  );
  return (
    <>
      {entry.voidedAt === null && corrections}
      {bookingId && (
        <Button
          variant="link"
          label={t('log.openBooking')}
          onPress={() =>
            navigation.navigate('BookingDetail', { id: bookingId })
          }
        />
      )}
    </>
  );
}

export function PrivateActions({ id }: { id: string }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const close = useClose();
  const remove = useWrite(deletePrivateEntry, {
    onSuccess() {
      showToast(t('log.private.deleted'));
      close();
    },
  });
  async function askToRemove(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('log.private.deleteQuestion'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) {
      remove.fire(id);
    }
  }
  return (
    <Row gap="s">
      <Button
        grow
        variant="quiet"
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditPrivateEntry', { id })}
      />
      <Button
        grow
        variant="quietDanger"
        label={t('common.delete')}
        busy={remove.isPending}
        onPress={askToRemove}
      />
    </Row>
  );
}
