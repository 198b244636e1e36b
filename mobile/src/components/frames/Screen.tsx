import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/spacing';
import { Frame, usePullToRefresh, type FrameProps } from './Frame';
import { Pending, usableData, type Read } from './Loaded';
import { ShownErrors, useFieldsInView } from './useFieldsInView';

type Content<Data> = ReactNode | ((data: Data) => ReactNode);

interface ScreenProps<Data> extends Omit<FrameProps, 'footer'> {
  /** Its loading, failure and age are shown, and content waits for its data. */
  query?: Read<Data>;
  /** Each rise scrolls to the first field with an error. */
  refusals?: number;
  footer?: Content<Data>;
  children: Content<Data>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.l, padding: spacing.l },
});

export function Screen<Data = undefined>({
  query,
  refusals = 0,
  footer,
  children,
  ...frame
}: ScreenProps<Data>): ReactElement {
  const pullToRefresh = usePullToRefresh();
  const { errors, scrolling } = useFieldsInView(refusals);
  const data = query && usableData(query);
  if (query && data === undefined) {
    return (
      <Frame {...frame} query={query}>
        <Pending query={query} />
      </Frame>
    );
  }
  const render = (content: Content<Data>): ReactNode =>
    typeof content === 'function' ? content(data as Data) : content;

  return (
    <Frame {...frame} query={query} footer={render(footer)}>
      <ScrollView
        {...scrolling}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={query && pullToRefresh}
      >
        <ShownErrors value={errors}>{render(children)}</ShownErrors>
      </ScrollView>
    </Frame>
  );
}
