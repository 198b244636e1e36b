import { expiryLevel } from '@flight-school/domain/documents';
import type { ReactElement } from 'react';
import { Box, Card, Section } from '../../../../components';
import { DocumentRow } from '../../../../components/documents/DocumentRow';
import { useToday } from '../../../../hooks/useNow';
import { usePagedRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { listDocuments } from '../../../../services/documents/documentService';
import { useT } from '../../../../translation/useT';
import { useAppNavigation } from '../../../navigation/params';

export function ExpiringDocuments(): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const today = useToday();
  const flies = useUser().role !== 'staff';
  const documents = usePagedRead(listDocuments()).data;
  const expiring = (documents ?? []).filter(
    ({ expiresOn }) => expiryLevel(expiresOn, today) !== 'valid',
  );

  if (documents?.length === 0 && flies) {
    return (
      <Card
        icon="card-account-details-outline"
        tone="orange"
        title={t('dashboard.documents.add')}
        detail={t('dashboard.documents.addDetail')}
        onPress={() => navigation.navigate('Documents')}
      />
    );
  }
  return expiring.length > 0 ? (
    <Section title={t('dashboard.documents.title')}>
      <Box>
        {expiring.map(document => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => navigation.navigate('Document', { id: document.id })}
          />
        ))}
      </Box>
    </Section>
  ) : null;
}
