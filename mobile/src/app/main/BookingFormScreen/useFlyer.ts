import type { Booking } from '@flight-school/domain/booking';
import type { Member } from '@flight-school/domain/people';
import { useEffect, useEffectEvent, useState } from 'react';
import { useBookingDefaults } from '../../../hooks/booking/useBookings';
import type { Form } from '../../../hooks/useForm';
import { useRead } from '../../../hooks/useRead';
import { useUser } from '../../../hooks/useUser';
import { readTraining } from '../../../services/training/trainingService';
import { suggestInstructor, type Draft } from '../../../utils/calendar/prefill';
import type { Schedule } from '../../../utils/calendar/schedule';

interface FlyerState {
  flyer: Pick<Member, 'name' | 'role'> | undefined;
  usualInstructorId: string | null | undefined;
  pick(member: Member): void;
}

/** The person flying. Picking one brings their usual instructor and next exercise. */
export function useFlyer(
  form: Form<Draft>,
  schedule: Schedule,
  moved: Booking | undefined,
): FlyerState {
  const me = useUser();
  const { userId, instructorId } = form.values;
  const [picked, setPicked] = useState<Member>();
  const known = [me, picked].find(member => member?.id === userId);
  // A link gives only the member's id.
  const linked = useRead(readTraining(userId ?? ''), {
    enabled: !moved && !known && userId !== null,
  });
  const usual = useBookingDefaults(moved ? null : userId).data;

  const [awaitedId, setAwaitedId] = useState<string | null>(null);
  const applyUsual = useEffectEvent(() => {
    setAwaitedId(null);
    form.set({
      exerciseId: usual?.exerciseId ?? null,
      instructorId:
        instructorId ?? suggestInstructor(schedule, form.values, usual),
    });
  });
  const hasArrived = usual !== undefined && awaitedId === userId;
  useEffect(() => {
    if (hasArrived) {
      applyUsual();
    }
  }, [hasArrived]);

  return {
    flyer: moved
      ? { name: moved.userName, role: moved.userRole }
      : (known ?? linked.data?.member),
    usualInstructorId: usual?.instructorId,
    pick(member) {
      // An instructor who only came with the previous member leaves with them.
      const cameAlong =
        picked && me.role === 'staff' && instructorId === usual?.instructorId;
      setPicked(member);
      setAwaitedId(member.id);
      form.set({
        userId: member.id,
        instructorId:
          cameAlong || instructorId === member.id ? null : instructorId,
      });
    },
  };
}
