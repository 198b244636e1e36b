import {
  documentTypeSchema,
  type MemberDocument,
} from '@flight-school/domain/documents';
import type { ReactElement } from 'react';
import {
  DateField,
  Field,
  FormScreen,
  IconButton,
  Loaded,
  Select,
} from '../../../components';
import { useClose } from '../../../hooks/useClose';
import {
  useDocumentForm,
  useOwnDocument,
} from '../../../hooks/useDocumentForm';
import { askToConfirm } from '../../../store/confirmation';
import { useT } from '../../../translation/useT';
import { showToast } from '../../../utils/toast';
import type { ScreenProps } from '../../navigation/params';
import { FileField } from './components/FileField';

function DocumentForm({
  document,
}: {
  document?: MemberDocument;
}): ReactElement {
  const t = useT();
  const close = useClose();
  const form = useDocumentForm(document, outcome => {
    showToast(t(`documents.${outcome}`));
    close();
  });

  async function confirmDelete(): Promise<void> {
    const agreed = await askToConfirm({
      title: t('documents.delete.title'),
      message: t('documents.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) {
      form.remove();
    }
  }

  return (
    <FormScreen
      form={form}
      action={
        document && (
          <IconButton
            icon="trash-can-outline"
            label={t('documents.delete.action')}
            onPress={confirmDelete}
          />
        )
      }
    >
      <Select
        label={t('documents.fields.type')}
        options={documentTypeSchema.options.map(value => ({
          value,
          label: t(`documents.types.${value}`),
        }))}
        {...form.field('type')}
      />
      <Field
        kind="code"
        label={t('documents.fields.number')}
        {...form.field('number')}
      />
      <DateField
        label={t('documents.fields.issuedOn')}
        {...form.field('issuedOn')}
      />
      <DateField
        optional
        label={t('documents.fields.expiresOn')}
        hint={t('documents.fields.expiresOnHint')}
        onClear={() => form.set({ expiresOn: null })}
        {...form.field('expiresOn')}
      />
      <FileField document={document} {...form.field('file')} />
    </FormScreen>
  );
}

export const NewDocumentScreen = (): ReactElement => <DocumentForm />;

export function DocumentScreen({
  route,
}: ScreenProps<'Document'>): ReactElement {
  return (
    <Loaded query={useOwnDocument(route.params.id)}>
      {document => <DocumentForm key={document.id} document={document} />}
    </Loaded>
  );
}
