import {
  newChallengeSchema,
  type Challenge,
  type NewChallenge,
} from '@flight-school/domain/challenges';
import { shiftDate } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import {
  DateField,
  DeleteAction,
  Field,
  FormScreen,
  Loaded,
  NumberField,
} from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useToday } from '../../../../hooks/useNow';
import { useRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import {
  deleteChallenge,
  readChallenge,
  saveChallenge,
} from '../../../../services/challenges/challengeService';
import { useT } from '../../../../translation/useT';
import { useAppNavigation, type ScreenProps } from '../../../navigation/params';

const USUAL_DAYS = 30;

function ChallengeForm({ known }: { known?: Challenge }): ReactElement {
  const t = useT();
  const today = useToday();
  const navigation = useAppNavigation();
  const form = useForm({
    initial: {
      title: known?.title ?? '',
      points: known?.points ?? null,
      startsOn: known?.startsOn ?? today,
      endsOn: known?.endsOn ?? shiftDate(today, USUAL_DAYS),
    },
    schema: newChallengeSchema,
    onSubmit: useSave((input: NewChallenge) => saveChallenge(input, known?.id)),
  });
  return (
    <FormScreen
      form={form}
      action={
        known &&
        !form.dirty && (
          <DeleteAction
            label={t('challenges.delete.label')}
            question={t('challenges.delete.question')}
            message={known.title}
            call={deleteChallenge(known.id)}
            onDeleted={() => navigation.popTo('Challenges')}
          />
        )
      }
    >
      <Field label={t('challenges.form.title')} {...form.field('title')} />
      <NumberField
        label={t('challenges.form.points')}
        {...form.field('points')}
      />
      <DateField
        label={t('challenges.form.startsOn')}
        {...form.field('startsOn')}
      />
      <DateField
        label={t('challenges.form.endsOn')}
        min={form.values.startsOn}
        {...form.field('endsOn')}
      />
    </FormScreen>
  );
}

export const NewChallengeScreen = (): ReactElement => <ChallengeForm />;

export function EditChallengeScreen({
  route,
}: ScreenProps<'EditChallenge'>): ReactElement {
  return (
    <Loaded query={useRead(readChallenge(route.params.id))}>
      {challenge => <ChallengeForm known={challenge} />}
    </Loaded>
  );
}
