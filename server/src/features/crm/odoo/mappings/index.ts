import type { EditableEntity, Entity } from '@flight-school/domain/crmRecords';
import { clientMapping } from './client';
import { invoiceMapping } from './invoice';
import { leadMapping } from './lead';
import type { Mapping, WritableMapping } from './mapping';
import { projectMapping } from './project';
import { serviceRequestMapping } from './serviceRequest';
import { taskMapping } from './task';

export const WRITABLE_MAPPINGS: { [E in EditableEntity]: WritableMapping<E> } =
  {
    client: clientMapping,
    lead: leadMapping,
    serviceRequest: serviceRequestMapping,
    project: projectMapping,
    task: taskMapping,
  };

export const MAPPINGS: { [E in Entity]: Mapping<E> } = {
  ...WRITABLE_MAPPINGS,
  invoice: invoiceMapping,
};

export const WRITTEN_MODELS = Object.values(WRITABLE_MAPPINGS).map(
  ({ model }) => model,
);
