import type { ReactElement } from 'react';
import {
  Box,
  IconTile,
  outlined,
  Row,
  Tappable,
  Text,
  type IconName,
} from '../../../../components';
import type { Tone } from '../../../../styles/palette';

interface TileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: string | number;
  note?: string;
  onPress(): void;
}

/** One figure, sharing a row with others. */
export function Tile({
  icon,
  tone,
  label,
  value,
  note,
  onPress,
}: TileProps): ReactElement {
  return (
    <Tappable {...outlined} flex={1} padding="m" gap="s" onPress={onPress}>
      <Row gap="s">
        <IconTile name={icon} tone={tone} size={24} />
        <Text variant="caption" flex={1}>
          {label}
        </Text>
      </Row>
      <Box>
        <Text variant="heading">{value}</Text>
        {note ? <Text variant="caption">{note}</Text> : null}
      </Box>
    </Tappable>
  );
}
