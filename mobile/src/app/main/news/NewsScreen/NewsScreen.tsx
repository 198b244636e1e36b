import type { ReactElement } from 'react';
import { Badge, Button, ListRow, ListScreen } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePagedRead } from '../../../../hooks/useRead';
import { useUser } from '../../../../hooks/useUser';
import { listPosts } from '../../../../services/news/newsService';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

export function NewsScreen({ navigation }: ScreenProps<'News'>): ReactElement {
  const t = useT();
  const format = useFormat();
  const isStaff = useUser().role === 'staff';
  return (
    <ListScreen
      query={usePagedRead(listPosts())}
      renderItem={post => (
        <ListRow
          lit={post.unread}
          caption={`${format.date(post.createdAt)} · ${post.authorName}`}
          title={post.title}
          detail={t('news.comments', { count: post.commentCount })}
          right={post.unread && <Badge tone="accent" label={t('news.new')} />}
          onPress={() => navigation.navigate('Post', { id: post.id })}
        />
      )}
      empty={{
        icon: 'newspaper-variant-outline',
        title: t('news.empty.title'),
        message: t(isStaff ? 'news.empty.staff' : 'news.empty.member'),
      }}
      footer={
        isStaff && (
          <Button
            icon="plus"
            label={t('news.post.add')}
            onPress={() => navigation.navigate('NewPost')}
          />
        )
      }
    />
  );
}
