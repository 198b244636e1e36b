import { memo, type ReactNode } from 'react';

/** A stretch of the grid along one of its directions, in points. */
export interface Extent {
  from: number;
  to: number;
}

interface DeferredProps extends Extent {
  /** What the user can see, given only while a new page is on its first pass. */
  sight: Extent | undefined;
  children: ReactNode;
}

const isBeyond = ({ from, to }: Extent, sight: Extent | undefined): boolean =>
  sight !== undefined && (to <= sight.from || from >= sight.to);

/** Out of sight, leaves its old content alone until the second pass. */
export const Deferred = memo(
  (props: DeferredProps): ReactNode =>
    isBeyond(props, props.sight) ? null : props.children,
  (last, next) => isBeyond(last, next.sight) && isBeyond(next, next.sight),
);
