import {
  assignmentSchema,
  type Training,
} from '@flight-school/domain/training';
import type { ReactElement } from 'react';
import {
  Box,
  CheckRow,
  EmptyState,
  FormScreen,
  Loaded,
  Text,
} from '../../../../components';
import { useDirectory } from '../../../../hooks/useDirectory';
import { useForm } from '../../../../hooks/useForm';
import { useRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import {
  assignInstructors,
  readTraining,
} from '../../../../services/training/trainingService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

function AssignmentForm({
  member,
  instructors,
}: Pick<Training, 'member' | 'instructors'>): ReactElement {
  const t = useT();
  const candidates = useDirectory().instructors.filter(
    ({ id, active }) => active && id !== member.id,
  );
  const form = useForm({
    initial: { instructorIds: instructors.map(({ id }) => id) },
    schema: assignmentSchema,
    onSubmit: useSave(({ instructorIds }: { instructorIds: string[] }) =>
      assignInstructors(member.id, instructorIds),
    ),
  });
  const { value: chosen, onChange } = form.field('instructorIds');
  return (
    <FormScreen form={form}>
      <Text variant="note">
        {t('training.assign.intro', { name: member.name })}
      </Text>
      <Box>
        {candidates.map(({ id, name }) => (
          <CheckRow
            key={id}
            label={name}
            value={chosen.includes(id)}
            onChange={checked =>
              onChange(
                checked
                  ? [...chosen, id]
                  : chosen.filter(other => other !== id),
              )
            }
          />
        ))}
      </Box>
      {candidates.length === 0 && (
        <EmptyState
          icon="account-tie-hat-outline"
          title={t('training.assign.noInstructors')}
        />
      )}
    </FormScreen>
  );
}

export function AssignInstructorsScreen({
  route,
}: ScreenProps<'AssignInstructors'>): ReactElement {
  return (
    <Loaded query={useRead(readTraining(route.params.userId))}>
      {training => <AssignmentForm {...training} />}
    </Loaded>
  );
}
