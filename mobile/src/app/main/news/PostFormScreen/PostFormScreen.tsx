import {
  newPostSchema,
  type NewPost,
  type Post,
} from '@flight-school/domain/news';
import type { ReactElement } from 'react';
import {
  DeleteAction,
  Field,
  FormScreen,
  Loaded,
  Section,
} from '../../../../components';
import { useDebounced } from '../../../../hooks/useDebounced';
import { useForm } from '../../../../hooks/useForm';
import { useRead } from '../../../../hooks/useRead';
import { useSave } from '../../../../hooks/useSave';
import {
  deletePost,
  readPost,
  savePost,
} from '../../../../services/news/newsService';
import { useT } from '../../../../translation/useT';
import { useAppNavigation, type ScreenProps } from '../../../navigation/params';
import { PostBody } from '../components/PostBody';

function PostForm({ known }: { known?: Post }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const form = useForm({
    initial: { title: known?.title ?? '', body: known?.body ?? '' },
    schema: newPostSchema,
    onSubmit: useSave((input: NewPost) => savePost(input, known?.id)),
  });
  const preview = useDebounced(form.values.body);
  return (
    <FormScreen
      form={form}
      submit={known ? undefined : { label: t('news.post.publish') }}
      action={
        known &&
        !form.dirty && (
          <DeleteAction
            label={t('news.post.delete')}
            question={t('news.post.deleteQuestion')}
            message={t('news.forGood')}
            call={deletePost(known.id)}
            onDeleted={() => navigation.popTo('News')}
          />
        )
      }
    >
      <Field label={t('news.post.title')} {...form.field('title')} />
      <Field
        multiline
        numberOfLines={10}
        label={t('news.post.body')}
        hint={t('news.post.hint')}
        {...form.field('body')}
      />
      {preview ? (
        <Section title={t('news.post.preview')}>
          <PostBody markdown={preview} />
        </Section>
      ) : null}
    </FormScreen>
  );
}

export const NewPostScreen = (): ReactElement => <PostForm />;

export function EditPostScreen({
  route,
}: ScreenProps<'EditPost'>): ReactElement {
  return (
    <Loaded query={useRead(readPost(route.params.id))}>
      {post => <PostForm known={post} />}
    </Loaded>
  );
}
