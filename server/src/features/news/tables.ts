import { toIso, toIsoOrNull } from '@flight-school/domain/time';

interface Times {
  createdAt: number;
  editedAt: number | null;
}

interface Writing extends Times {
  id: string;
  authorId: string;
  body: string;
}

export interface PostRow extends Writing {
  title: string;
}

export interface CommentRow extends Writing {
  postId: string;
}

export const toIsoTimes = ({
  createdAt,
  editedAt,
}: Times): { createdAt: string; editedAt: string | null } => ({
  createdAt: toIso(createdAt),
  editedAt: toIsoOrNull(editedAt),
});

declare module '../../db/tables' {
  interface Tables {
    posts: PostRow;
    comments: CommentRow;
  }
}
