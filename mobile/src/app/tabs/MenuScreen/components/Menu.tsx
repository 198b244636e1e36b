import type { ReactElement, ReactNode } from 'react';
import {
  Box,
  CountBadge,
  Icon,
  IconTile,
  outlined,
  Section,
  Tappable,
  Text,
} from '../../../../components';
import { useUser } from '../../../../hooks/useUser';
import { useT } from '../../../../translation/useT';
import type { MenuRow } from '../../../areas/area';
import { useAppNavigation } from '../../../navigation/params';
import { admits } from '../../../navigation/routes';

const GROUPS: readonly MenuRow['group'][] = [
  'flying',
  'learning',
  'community',
  'operations',
  'crm',
  'school',
  'account',
];

function MenuItem({
  row,
  first,
}: {
  row: MenuRow;
  first: boolean;
}): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const count = row.useCount?.() ?? 0;
  return (
    <Tappable
      onPress={() => row.open(navigation)}
      flexDirection="row"
      alignItems="center"
      gap="m"
      padding="m"
      borderTopWidth={first ? 0 : 1}
      borderColor="border"
    >
      <IconTile name={row.icon} tone={row.tone} size={36} />
      <Text variant="label" flex={1}>
        {t(row.label)}
      </Text>
      <CountBadge count={count} />
      <Icon name="chevron-right" color="muted" />
    </Tappable>
  );
}

export function Menu({ rows }: { rows: readonly MenuRow[] }): ReactNode {
  const t = useT();
  const { role } = useUser();
  return GROUPS.map(group => {
    const shown = rows.filter(
      row => row.group === group && admits(row.roles, role),
    );
    return (
      shown.length > 0 && (
        <Section key={group} title={t(`common.menu.${group}`)}>
          <Box {...outlined}>
            {shown.map((row, index) => (
              <MenuItem key={row.label} row={row} first={index === 0} />
            ))}
          </Box>
        </Section>
      )
    );
  });
}
