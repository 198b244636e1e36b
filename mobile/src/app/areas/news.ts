import { useUnread } from '../../hooks/useUnread';
import { CommentScreen } from '../main/news/CommentScreen/CommentScreen';
import { NewsScreen } from '../main/news/NewsScreen/NewsScreen';
import {
  EditPostScreen,
  NewPostScreen,
} from '../main/news/PostFormScreen/PostFormScreen';
import { PostScreen } from '../main/news/PostScreen/PostScreen';
import type { Area } from './area';

export type NewsParams = {
  News: undefined;
  Post: { id: string };
  NewPost: undefined;
  EditPost: { id: string };
  /** With `id`, edits that comment. */
  Comment: { postId: string; id?: string };
};

const useUnreadNews = (): number => useUnread().news;

export const newsArea: Area<NewsParams> = {
  screens: {
    News: { screen: () => NewsScreen, path: 'news', title: 'news.title' },
    Post: { screen: () => PostScreen, path: 'news/:id', title: 'news.one' },
    NewPost: {
      screen: () => NewPostScreen,
      path: 'staff/news/new',
      title: 'news.post.add',
      roles: ['staff'],
    },
    EditPost: {
      screen: () => EditPostScreen,
      path: 'staff/news/:id',
      title: 'news.post.edit',
      roles: ['staff'],
    },
    Comment: {
      screen: () => CommentScreen,
      path: 'news/:postId/comment',
      title: 'news.comment.one',
    },
  },
  moreMenu: [
    {
      label: 'news.title',
      icon: 'newspaper-variant-outline',
      tone: 'violet',
      group: 'community',
      open: navigation => navigation.navigate('News'),
      useCount: useUnreadNews,
    },
  ],
};
