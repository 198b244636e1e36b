import { titleOf } from '@flight-school/domain/crmRecords';
import { useMemo } from 'react';
import { useColleagues } from '../../../hooks/crm/useColleagues';
import { useDirectory } from '../../../hooks/useDirectory';
import { useFormat } from '../../../hooks/useFormat';
import { useCrm } from '../../../store/crm/useCrm';
import { useLanguage, useT } from '../../../translation/useT';
import type { FieldName, Status, Values } from './entities';

export interface Wording {
  /** A field's value as the user reads it; '' when it has none. */
  value(values: Values, field: FieldName): string;
  title(values: Values): string;
}

export function useWording(): Wording {
  const t = useT();
  const language = useLanguage();
  const format = useFormat();
  const { findAircraft } = useDirectory();
  const colleagues = useColleagues();
  const clients = useCrm(state => state.records.client);
  const projects = useCrm(state => state.records.project);

  return useMemo(() => {
    function lookUp(values: Values, field: FieldName): string | undefined {
      const text = String(values[field]);
      switch (field) {
        case 'status':
          return t(`crm.status.${text as Status}`);
        case 'dueOn':
          return format.date(text);
        case 'amount':
          return Number(text).toLocaleString(language, {
            style: 'currency',
            currency: String(values.currency),
          });
        case 'aircraftId':
          return findAircraft(text)?.registration;
        case 'assigneeId':
          return colleagues.find(({ id }) => id === text)?.name;
        case 'clientId':
          return clients.get(text)?.name;
        case 'projectId':
          return projects.get(text)?.name;
        default:
          return text;
      }
    }

    return {
      value: (values, field) =>
        (values[field] ?? '') === ''
          ? ''
          : (lookUp(values, field) ?? t('crm.unknown')),
      title: values => titleOf(values) || t('crm.untitled'),
    };
  }, [t, language, format, findAircraft, colleagues, clients, projects]);
}
