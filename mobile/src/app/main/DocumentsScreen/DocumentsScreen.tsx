import type { ReactElement } from 'react';
import { Button, ListScreen } from '../../../components';
import { DocumentRow } from '../../../components/documents/DocumentRow';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePagedRead } from '../../../hooks/useRead';
import { listDocuments } from '../../../services/documents/documentService';
import { useT } from '../../../translation/useT';
import type { ScreenProps } from '../../navigation/params';

export function DocumentsScreen({
  navigation,
}: ScreenProps<'Documents'>): ReactElement {
  const t = useT();
  return (
    <ListScreen
      query={usePagedRead(listDocuments())}
      renderItem={document => (
        <DocumentRow
          document={document}
          onPress={() => navigation.navigate('Document', { id: document.id })}
        />
      )}
      empty={{
        icon: 'card-account-details-outline',
        title: t('documents.empty.title'),
        message: t('documents.empty.own'),
      }}
      footer={
        <Button
          icon="plus"
          label={t('documents.add')}
          onPress={() => navigation.navigate('NewDocument')}
        />
      }
    />
  );
}

export function MemberDocumentsScreen({
  route,
}: ScreenProps<'MemberDocuments'>): ReactElement {
  const t = useT();
  return (
    <ListScreen
      title={useMemberName(route.params.userId)}
      query={usePagedRead(listDocuments(route.params.userId), {
        persist: false,
      })}
      renderItem={document => <DocumentRow document={document} />}
      empty={{
        icon: 'card-account-details-outline',
        title: t('documents.empty.title'),
        message: t('documents.empty.other'),
      }}
    />
  );
}
