import { useEffect, useEffectEvent, type ReactElement } from 'react';
import {
  Box,
  Button,
  IconButton,
  ListScreen,
  Screen,
  Section,
  Text,
} from '../../../../components';
import { usableData } from '../../../../components/frames/Loaded';
import { usePagedRead, useRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { useWrite } from '../../../../hooks/useWrite';
import {
  listComments,
  markPostRead,
  readPost,
} from '../../../../services/news/newsService';
import { NOTIFICATION_PATHS } from '../../../../services/notifications/notificationService';
import { useOnline } from '../../../../store/connection';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';
import { PostBody } from '../components/PostBody';
import { Byline } from './components/Byline';
import { CommentRow } from './components/CommentRow';

function useMarkRead(id: string, unread: boolean): void {
  const online = useOnline();
  const write = useWrite(markPostRead, {
    refreshes: [...NOTIFICATION_PATHS, '/posts'],
  });
  // After a failure the post visibly stays unread.
  const mark = useEffectEvent(() => write.run(id).catch(() => {}));
  useEffect(() => {
    if (unread && online) {
      mark();
    }
  }, [id, unread, online]);
}

export function PostScreen({
  navigation,
  route: { params },
}: ScreenProps<'Post'>): ReactElement {
  const t = useT();
  const { role } = useUser();
  const query = useRead(readPost(params.id));
  const comments = usePagedRead(listComments(params.id));
  const post = usableData(query);
  useMarkRead(params.id, post?.unread ?? false);
  if (!post) {
    return <Screen query={query}>{null}</Screen>;
  }
  const write = (id?: string): void =>
    navigation.navigate('Comment', { postId: post.id, ...(id && { id }) });
  return (
    <ListScreen
      query={comments}
      action={
        role === 'staff' && (
          <IconButton
            icon="pencil-outline"
            label={t('news.post.edit')}
            onPress={() => navigation.navigate('EditPost', params)}
          />
        )
      }
      header={
        <>
          <Box gap="xs">
            <Text variant="heading" role="heading">
              {post.title}
            </Text>
            <Byline of={post} />
          </Box>
          <PostBody markdown={post.body} />
          <Section title={t('news.comments', { count: post.commentCount })} />
        </>
      }
      renderItem={comment => (
        <CommentRow comment={comment} onEdit={() => write(comment.id)} />
      )}
      empty={{ icon: 'comment-outline', title: t('news.comment.first') }}
      footer={
        <Button
          icon="comment-outline"
          label={t('news.comment.add')}
          onPress={() => write()}
        />
      }
    />
  );
}
