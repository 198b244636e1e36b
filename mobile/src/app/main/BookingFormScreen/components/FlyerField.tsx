import type { Member } from '@flight-school/domain/people';
import type { ReactElement } from 'react';
import { MemberSelect, Segmented } from '../../../../components';
import type { Form } from '../../../../hooks/useForm';
import { useUser } from '../../../../hooks/useUser';
import { useT } from '../../../../translation/useT';
import type { Draft } from '../../../../utils/calendar/prefill';

interface FlyerFieldProps {
  form: Form<Draft>;
  name: string | undefined;
  onPick(member: Member): void;
}

/** Staff book for any member; an instructor for a student or for themselves. */
export function FlyerField({
  form,
  name,
  onPick,
}: FlyerFieldProps): ReactElement {
  const t = useT();
  const me = useUser();
  const isForMe = form.values.userId === me.id;
  const teaches = me.role === 'instructor';
  return (
    <>
      {teaches && (
        <Segmented
          hideLabel
          label={t('booking.form.flyer')}
          value={isForMe}
          options={[
            { value: false, label: t('booking.form.forStudent') },
            { value: true, label: t('booking.form.forMe') },
          ]}
          onChange={forMe =>
            forMe !== isForMe &&
            form.set({
              userId: forMe ? me.id : null,
              instructorId: forMe ? null : me.id,
              exerciseId: null,
            })
          }
        />
      )}
      {!isForMe && (
        <MemberSelect
          {...form.field('userId')}
          label={t(teaches ? 'common.roles.student' : 'booking.fields.member')}
          initialName={name}
          onChange={(_, member) => onPick(member)}
        />
      )}
    </>
  );
}
