import type { ReactElement } from 'react';
import { useT } from '../../translation/useT';
import { Box } from '../ui/Box';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Input } from './Input';

interface SearchBoxProps {
  value: string;
  onChange(text: string): void;
  label?: string;
}

export function SearchBox({
  value,
  onChange,
  label,
}: SearchBoxProps): ReactElement {
  const t = useT();
  const name = label ?? t('common.search');
  return (
    <Input
      role="searchbox"
      aria-label={name}
      placeholder={name}
      value={value}
      onChangeText={onChange}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      left={
        <Box paddingLeft="m">
          <Icon name="magnify" size={20} color="muted" />
        </Box>
      }
      right={
        value !== '' && (
          <IconButton
            icon="close"
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
