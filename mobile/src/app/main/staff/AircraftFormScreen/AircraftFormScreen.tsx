import {
  newAircraftSchema,
  type Aircraft,
} from '@flight-school/domain/aircraft';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import {
  EmptyState,
  Banner,
  Field,
  FormScreen,
  Loaded,
  NumberField,
  SwitchRow,
} from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { usePagedRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import {
  addAircraft,
  changeAircraft,
  listFleet,
} from '../../../../services/admin/adminService';
import { useSchool } from '../../../../hooks/useSchool';
import { useT } from '../../../../translation/useT';
import { changedFields } from '../../../../utils/changedFields';
import type { ScreenProps } from '../../../navigation/params';

const formSchema = newAircraftSchema.extend({ active: z.boolean() });

const BLANK = {
  registration: '',
  type: '',
  hourlyRate: null as number | null,
  intro: false,
  active: true,
};

function AircraftForm({ aircraft }: { aircraft?: Aircraft }): ReactElement {
  const t = useT();
  const { latitude } = useSchool();
  const [initial] = useState<typeof BLANK>(aircraft ?? BLANK);
  const form = useForm({
    initial,
    schema: formSchema,
    onSubmit: useSave((edited: z.infer<typeof formSchema>) =>
      aircraft
        ? changeAircraft(aircraft.id, changedFields(initial, edited))
        : addAircraft(edited),
    ),
  });
  return (
    <FormScreen form={form} title={aircraft?.registration}>
      <Field
        label={t('admin.fleet.registration')}
        kind="code"
        {...form.field('registration')}
      />
      <Field
        label={t('admin.fleet.type')}
        hint={t('admin.fleet.typeHint')}
        kind="name"
        {...form.field('type')}
      />
      <NumberField
        decimal
        label={t('admin.fleet.rate')}
        {...form.field('hourlyRate')}
      />
      <SwitchRow
        label={t('admin.fleet.intro')}
        detail={t('admin.fleet.introHint')}
        {...form.field('intro')}
      />
      {form.values.intro && latitude === null && (
        <Banner message={t('admin.fleet.introAtNight')} />
      )}
      {aircraft && (
        <SwitchRow
          label={t('admin.fleet.active')}
          detail={t('admin.fleet.activeHint')}
          {...form.field('active')}
        />
      )}
    </FormScreen>
  );
}

export function NewAircraftScreen(): ReactElement {
  return <AircraftForm />;
}

export function EditAircraftScreen({
  route,
}: ScreenProps<'EditAircraft'>): ReactElement {
  const t = useT();
  return (
    <Loaded query={usePagedRead(listFleet())}>
      {fleet => {
        const aircraft = fleet.find(({ id }) => id === route.params.id);
        return aircraft ? (
          <AircraftForm aircraft={aircraft} />
        ) : (
          <EmptyState
            icon="airplane-off"
            title={t('common.errors.not_found')}
          />
        );
      }}
    </Loaded>
  );
}
