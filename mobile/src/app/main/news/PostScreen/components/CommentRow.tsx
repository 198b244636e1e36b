import {
  mayDeleteComment,
  mayEditComment,
  type Comment,
} from '@flight-school/domain/news';
import type { ReactElement } from 'react';
import {
  Box,
  DeleteAction,
  IconButton,
  Row,
  Text,
} from '../../../../../components';
import { useUser } from '../../../../../hooks/useUser';
import { deleteComment } from '../../../../../services/news/newsService';
import { useT } from '../../../../../translation/useT';
import { Byline } from './Byline';

interface CommentRowProps {
  comment: Comment;
  onEdit(): void;
}

export function CommentRow({ comment, onEdit }: CommentRowProps): ReactElement {
  const t = useT();
  const user = useUser();
  return (
    <Box paddingBottom="m" borderBottomWidth={1} borderColor="border">
      <Row gap="none">
        <Box flex={1} paddingTop="m" paddingBottom="xs">
          <Byline of={comment} />
        </Box>
        {mayEditComment(user, comment) && (
          <IconButton
            icon="pencil-outline"
            color="muted"
            label={t('news.comment.edit')}
            onPress={onEdit}
          />
        )}
        {mayDeleteComment(user, comment) && (
          <DeleteAction
            label={t('news.comment.delete', comment)}
            question={t('news.comment.deleteQuestion')}
            message={t('news.forGood')}
            call={deleteComment(comment.id)}
          />
        )}
      </Row>
      <Text selectable>{comment.body}</Text>
    </Box>
  );
}
