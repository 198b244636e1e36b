import {
  newCommentSchema,
  type Comment,
  type NewComment,
} from '@flight-school/domain/news';
import { useState, type ReactElement } from 'react';
import { EmptyState, Field, FormScreen, Screen } from '../../../../components';
import { useForm } from '../../../../hooks/useForm';
import { usePagedRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import {
  listComments,
  saveComment,
} from '../../../../services/news/newsService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

interface CommentFormProps {
  postId: string;
  known?: Comment;
}

function CommentForm({ postId, known }: CommentFormProps): ReactElement {
  const t = useT();
  const form = useForm({
    initial: { body: known?.body ?? '' },
    schema: newCommentSchema,
    onSubmit: useSave((input: NewComment) =>
      saveComment(input, postId, known?.id),
    ),
  });
  return (
    <FormScreen
      form={form}
      submit={known ? undefined : { label: t('news.comment.send') }}
    >
      <Field
        multiline
        autoFocus
        label={t('news.comment.body')}
        hint={t('news.comment.hint')}
        {...form.field('body')}
      />
    </FormScreen>
  );
}

export function CommentScreen({
  route: {
    params: { postId, id },
  },
}: ScreenProps<'Comment'>): ReactElement {
  const t = useT();
  const comments = usePagedRead(listComments(postId), { staleTime: Infinity });
  // Kept, so that the typed text survives the comment leaving the loaded pages.
  const [known, setKnown] = useState<Comment>();
  const listed = comments.data?.find(comment => comment.id === id);
  if (listed && !known) {
    setKnown(listed);
  }
  return !id || known ? (
    <CommentForm postId={postId} known={known} />
  ) : (
    <Screen query={comments}>
      <EmptyState icon="comment-outline" title={t('common.errors.not_found')} />
    </Screen>
  );
}
