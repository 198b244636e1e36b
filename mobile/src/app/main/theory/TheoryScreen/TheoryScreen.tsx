import type { Bank } from '@flight-school/domain/questions';
import { useState, type ReactElement } from 'react';
import {
  Banner,
  Box,
  Card,
  Icon,
  ListRow,
  ListScreen,
  Segmented,
  Text,
} from '../../../../components';
import { useBank } from '../../../../hooks/theory/useBank';
import { useFlags } from '../../../../hooks/theory/useFlags';
import { useSchool } from '../../../../hooks/useSchool';
import { useT } from '../../../../translation/useT';
import type { ScreenProps } from '../../../navigation/params';

function subjectsOf(pieces: Bank['pieces']): [string, number][] {
  const counts = new Map<string, number>();
  for (const { subject, count } of pieces) {
    counts.set(subject, (counts.get(subject) ?? 0) + count);
  }
  return [...counts];
}

export function TheoryScreen({
  navigation,
}: ScreenProps<'Theory'>): ReactElement {
  const t = useT();
  const bank = useBank();
  const { saved } = useFlags();
  const { demo } = useSchool();
  const [length, setLength] = useState('10');
  return (
    <ListScreen
      query={bank}
      items={subjectsOf(bank.data?.pieces ?? [])}
      keyOf={([subject]) => subject}
      header={
        <>
          {demo && <Banner message={t('theory.samples')} />}
          <Box gap="s">
            <Card
              icon="flag-outline"
              tone="accent"
              title={t('theory.saved.title')}
              right={<Text variant="note">{saved.size}</Text>}
              onPress={() => navigation.navigate('SavedQuestions')}
            />
            <Card
              icon="history"
              tone="blue"
              title={t('theory.attempts.title')}
              onPress={() => navigation.navigate('Attempts')}
            />
          </Box>
          <Segmented
            label={t('theory.length')}
            value={length}
            onChange={setLength}
            options={[
              { value: '10', label: '10' },
              { value: '20', label: '20' },
              { value: 'all', label: t('common.all') },
            ]}
          />
        </>
      }
      renderItem={([subject, count]) => (
        <ListRow
          title={subject}
          detail={t('theory.questions', { count })}
          right={<Icon name="chevron-right" color="muted" />}
          onPress={() => navigation.navigate('Practice', { subject, length })}
        />
      )}
      empty={{
        icon: 'book-open-variant-outline',
        title: t('theory.empty.title'),
        message: t('theory.empty.message'),
      }}
    />
  );
}
