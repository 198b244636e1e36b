import { searchKey } from '@flight-school/domain/fields';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useT } from '../../translation/useT';
import { SearchBox } from '../fields/SearchBox';
import { Box } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Dialog } from './Dialog';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Shows the detail as a warning. */
  warns?: boolean;
  disabled?: boolean;
}

/** Given when the server does the searching and paging of `options`. */
export interface RemoteOptions {
  onSearch(text: string): void;
  onEndReached?(): void;
  loading: boolean;
  failure?: string;
}

interface OptionsDialogProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  remote?: RemoteOptions;
  onPick(value: Value): void;
  onClose(): void;
}

const SEARCH_FROM_OPTIONS = 9;
const ROWS_DRAWN_FIRST = 12;
/** A choice further down is lifted to the top, since scrolling draws every row on the way. */
const SCROLL_UP_TO_ROW = 60;

function withChoiceInReach<Value>(
  options: readonly Option<Value>[],
  value: Value | null,
): readonly Option<Value>[] {
  const row = options.findIndex(option => option.value === value);
  const chosen = options[row];
  return chosen && row > SCROLL_UP_TO_ROW
    ? [chosen, ...options.filter(option => option !== chosen)]
    : options;
}

export function OptionsDialog<Value>({
  title,
  options,
  value,
  remote,
  onPick,
  onClose,
}: OptionsDialogProps<Value>): ReactElement {
  const t = useT();
  const [search, setSearch] = useState('');
  const searchable =
    remote !== undefined || options.length >= SEARCH_FROM_OPTIONS;
  const sought = searchKey(search.trim());
  const ordered = withChoiceInReach(options, value);
  const shown =
    remote || !sought
      ? ordered
      : ordered.filter(({ label, detail = '' }) =>
          searchKey(`${label} ${detail}`).includes(sought),
        );

  const list = useRef<FlatList<Option<Value>>>(null);
  const [chosenRow] = useState(() =>
    ordered.findIndex(option => option.value === value),
  );
  const hasScrolled = useRef(chosenRow < 1);
  function showChoice(): void {
    if (!hasScrolled.current && chosenRow < shown.length) {
      hasScrolled.current = true;
      list.current?.scrollToIndex({
        index: chosenRow,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }

  return (
    <Dialog title={title} onClose={onClose} scroll={false}>
      {searchable && (
        <SearchBox
          value={search}
          onChange={text => {
            setSearch(text);
            remote?.onSearch(text);
          }}
        />
      )}
      <Box flexShrink={1} height={searchable ? 380 : undefined}>
        <FlatList
          ref={list}
          data={shown}
          keyExtractor={option => String(option.value)}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={chosenRow + ROWS_DRAWN_FIRST}
          // The rows report their sizes in the same batch as the list.
          onContentSizeChange={() => requestAnimationFrame(showChoice)}
          onScrollToIndexFailed={({ index, averageItemLength }) =>
            list.current?.scrollToOffset({
              offset: index * averageItemLength,
              animated: false,
            })
          }
          onEndReached={remote?.onEndReached}
          ListEmptyComponent={
            <Box padding="xl">
              {remote?.loading ? (
                <Spinner />
              ) : (
                <Text variant="note" textAlign="center">
                  {remote?.failure ?? t('common.noMatches')}
                </Text>
              )}
            </Box>
          }
          renderItem={({ item }) => {
            const chosen = item.value === value;
            return (
              <Tappable
                role="radio"
                aria-checked={chosen}
                disabled={item.disabled}
                onPress={() => onPick(item.value)}
                flexDirection="row"
                alignItems="center"
                gap="s"
                padding="m"
                borderRadius="control"
                backgroundColor={chosen ? 'accentSoft' : 'transparent'}
              >
                <Box flex={1}>
                  <Text>{item.label}</Text>
                  {item.detail ? (
                    <Text
                      variant="note"
                      color={item.warns ? 'warning' : 'muted'}
                    >
                      {item.detail}
                    </Text>
                  ) : null}
                </Box>
                {chosen && <Icon name="check" color="accent" />}
              </Tappable>
            );
          }}
        />
      </Box>
    </Dialog>
  );
}
