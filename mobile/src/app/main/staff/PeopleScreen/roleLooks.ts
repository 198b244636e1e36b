import type { Role } from '@flight-school/domain/people';
import type { IconName } from '../../../../components';
import type { Tone } from '../../../../styles/palette';

export const roleLooks: Record<Role, { icon: IconName; tone: Tone }> = {
  student: { icon: 'school-outline', tone: 'blue' },
  pilot: { icon: 'airplane', tone: 'teal' },
  instructor: { icon: 'account-tie-hat-outline', tone: 'violet' },
  staff: { icon: 'briefcase-outline', tone: 'orange' },
};
