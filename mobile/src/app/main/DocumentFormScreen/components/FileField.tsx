import {
  MAX_FILE_BYTES,
  type MemberDocument,
} from '@flight-school/domain/documents';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  FieldFrame,
  IconButton,
  Row,
} from '../../../../components';
import type { FileChoice } from '../../../../hooks/useDocumentForm';
import type { Binding } from '../../../../hooks/useForm';
import { useOpenFile } from '../../../../hooks/useOpenFile';
import { files } from '../../../../platform/files';
import { useT } from '../../../../translation/useT';

interface FileFieldProps extends Binding<FileChoice> {
  document: MemberDocument | undefined;
}

export function FileField({
  document,
  value,
  onChange,
}: FileFieldProps): ReactElement {
  const t = useT();
  const opener = useOpenFile();
  const [picking, setPicking] = useState(false);
  const [error, setError] = useState<string>();
  const stored =
    value === 'stored' && document?.fileUrl && document.file
      ? { url: document.fileUrl, name: document.file.name }
      : null;
  const name = value === 'stored' ? stored?.name : value?.name;

  async function choose(): Promise<void> {
    setError(undefined);
    setPicking(true);
    const outcome = await files.pick(MAX_FILE_BYTES);
    setPicking(false);
    if (outcome.status === 'picked') {
      onChange(outcome.file);
    } else if (outcome.status !== 'cancelled') {
      setError(t(`documents.file.${outcome.status}`));
    }
  }

  return (
    <FieldFrame
      optional
      label={t('documents.file.label')}
      hint={t('documents.file.hint')}
      error={error}
    >
      {value && (
        <Card
          icon="paperclip"
          tone="neutral"
          title={name ?? t('documents.file.label')}
          right={
            <IconButton
              icon="close"
              color="muted"
              label={t('documents.file.remove')}
              onPress={() => onChange(null)}
            />
          }
        />
      )}
      <Row gap="s">
        {stored && (
          <Button
            grow
            variant="quiet"
            label={t('documents.file.open')}
            busy={opener.isPending}
            onPress={() => opener.open(stored)}
          />
        )}
        <Button
          grow
          variant="quiet"
          icon={value ? undefined : 'paperclip'}
          label={t(value ? 'documents.file.replace' : 'documents.file.attach')}
          busy={picking}
          onPress={choose}
        />
      </Row>
    </FieldFrame>
  );
}
