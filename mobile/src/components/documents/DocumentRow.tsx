import {
  expiryLevel,
  type DocumentType,
  type ExpiryLevel,
  type MemberDocument,
} from '@flight-school/domain/documents';
import { daysBetween } from '@flight-school/domain/time';
import type { ReactElement } from 'react';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useNow';
import { useOpenFile } from '../../hooks/useOpenFile';
import type { Tone } from '../../styles/palette';
import { useT } from '../../translation/useT';
import { Badge } from '../ui/Badge';
import { Box } from '../ui/Box';
import { IconButton } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

const documentIcons: Record<DocumentType, IconName> = {
  licence: 'card-account-details-outline',
  rating: 'star-circle-outline',
  medical: 'medical-bag',
  other: 'file-document-outline',
};

const expiryTones: Record<ExpiryLevel, Tone> = {
  valid: 'success',
  soon: 'warning',
  urgent: 'orange',
  expired: 'error',
};

function ExpiryBadge({
  expiresOn,
}: Pick<MemberDocument, 'expiresOn'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  if (!expiresOn) {
    return <Badge label={t('documents.expiry.never')} />;
  }
  const level = expiryLevel(expiresOn, today);
  const count = daysBetween(today, expiresOn);
  const isNear = level === 'soon' || level === 'urgent';
  const countdown =
    count === 0
      ? t('documents.expiry.today')
      : t('documents.expiry.inDays', { count });
  return (
    <Badge
      tone={expiryTones[level]}
      icon={level === 'urgent' || level === 'expired' ? 'alert' : undefined}
      label={
        isNear
          ? countdown
          : t(`documents.expiry.${level}`, { date: format.date(expiresOn) })
      }
    />
  );
}

function OpenFileButton({
  url,
  name,
  title,
}: Record<'url' | 'name' | 'title', string>): ReactElement {
  const t = useT();
  const { open, isPending } = useOpenFile();
  return isPending ? (
    <Box padding="m">
      <Spinner />
    </Box>
  ) : (
    <IconButton
      filled
      icon="paperclip"
      label={t('documents.file.openOf', { title })}
      onPress={() => open({ url, name })}
    />
  );
}

interface DocumentRowProps {
  document: MemberDocument;
  onPress?(): void;
}

export function DocumentRow({
  document: { type, number, expiresOn, fileUrl, file },
  onPress,
}: DocumentRowProps): ReactElement {
  const t = useT();
  const level = expiryLevel(expiresOn, useToday());
  const title = t(`documents.types.${type}`);
  return (
    <ListRow
      caption={number}
      title={title}
      lit={level !== 'valid'}
      icon={file ? undefined : documentIcons[type]}
      tone={level === 'valid' ? 'neutral' : expiryTones[level]}
      onPress={onPress}
      action={
        fileUrl && file ? (
          <OpenFileButton
            key={fileUrl}
            url={fileUrl}
            name={file.name}
            title={`${title} ${number}`}
          />
        ) : null
      }
    >
      <ExpiryBadge expiresOn={expiresOn} />
    </ListRow>
  );
}
