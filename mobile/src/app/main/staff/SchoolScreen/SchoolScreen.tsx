import {
  schoolSettingsSchema,
  type SchoolSettings,
} from '@flight-school/domain/school';
import { useState, type ReactElement } from 'react';
import {
  DurationField,
  Field,
  FormScreen,
  NumberField,
  Row,
  Section,
  Text,
  TimeField,
} from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { useSave } from '../../../../hooks/useSave';
import { useSchool } from '../../../../hooks/useSchool';
import { changeSchool } from '../../../../services/admin/adminService';
import { useT } from '../../../../translation/useT';
import { changedFields } from '../../../../utils/changedFields';
import { SeasonField } from './components/SeasonField';
import { TimeZoneSelect } from './components/TimeZoneSelect';

export function SchoolScreen(): ReactElement {
  const t = useT();
  const [initial] = useState<SchoolSettings>(useSchool());
  const form = useForm({
    initial,
    schema: schoolSettingsSchema,
    toInput: values => ({ ...values, country: values.country || null }),
    onSubmit: useSave((edited: SchoolSettings) =>
      changeSchool(changedFields(initial, edited)),
    ),
  });
  return (
    <FormScreen form={form}>
      <Field
        label={t('admin.school.name')}
        kind="name"
        {...form.field('name')}
      />
      <TimeZoneSelect {...form.field('timeZone')} />
      <Row>
        <TimeField
          grow
          label={t('admin.school.opens')}
          {...form.field('opensAt')}
        />
        <TimeField
          grow
          label={t('admin.school.closes')}
          min="00:15"
          max="24:00"
          {...form.field('closesAt')}
        />
      </Row>
      <Field
        label={t('admin.school.station')}
        hint={t('admin.school.stationHint')}
        kind="code"
        maxLength={4}
        {...form.field('station')}
      />
      <Field
        optional
        label={t('admin.school.country')}
        hint={t('admin.school.countryHint')}
        kind="code"
        maxLength={2}
        {...form.field('country')}
      />
      <Section title={t('admin.school.position')}>
        <Row>
          <NumberField
            grow
            decimal
            signed
            label={t('admin.school.latitude')}
            {...form.field('latitude')}
          />
          <NumberField
            grow
            decimal
            signed
            label={t('admin.school.longitude')}
            {...form.field('longitude')}
          />
        </Row>
        <Text variant="caption">{t('admin.school.positionHint')}</Text>
      </Section>
      <DurationField
        label={t('admin.school.introLength')}
        {...form.field('introMin')}
      />
      <SeasonField {...form.field('seasonStart')} />
    </FormScreen>
  );
}
