import type { Comment, Post } from '@flight-school/domain/news';
import type { ReactElement } from 'react';
import { Text } from '../../../../../components';
import { useFormat } from '../../../../../hooks/useFormat';
import { useT } from '../../../../../translation/useT';

export function Byline({ of }: { of: Comment | Post }): ReactElement {
  const t = useT();
  const format = useFormat();
  const parts = [
    of.authorName,
    format.dateTime(of.createdAt),
    of.editedAt && t('news.edited'),
  ];
  return <Text variant="caption">{parts.filter(Boolean).join(' · ')}</Text>;
}
