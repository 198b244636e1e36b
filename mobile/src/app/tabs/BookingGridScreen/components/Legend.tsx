import { memo, useState, type ReactElement } from 'react';
import {
  Box,
  Dialog,
  Icon,
  Row,
  Tappable,
  Text,
  type IconName,
} from '../../../../components';
import { useSchool } from '../../../../hooks/useSchool';
import type { Color } from '../../../../styles/palette';
import { TOUCH_SIZE } from '../../../../styles/spacing';
import { useT } from '../../../../translation/useT';
import { LABEL_WIDTH, MAX_TEXT_SCALE } from '../styles/Grid.styles';
import { looks } from '../styles/looks';
import { Stripes } from './Bar';

const samples = {
  free: { ground: 'cellFree', ink: 'muted', icon: 'plus' },
  own: looks.own,
  requested: looks.ownRequested,
  booked: looks.booked,
  blocked: looks.blocked,
  night: { ground: 'cellNight', ink: 'muted', icon: 'weather-night' },
  now: { ground: 'cellClosed', ink: 'nowLine', icon: 'power-on' },
} satisfies Record<string, { ground: Color; ink: Color; icon: IconName }>;

function Sample({ kind }: { kind: keyof typeof samples }): ReactElement {
  const t = useT();
  const { ground, ink, icon } = samples[kind];
  const isOutlined = kind === 'requested' || kind === 'blocked';
  return (
    <Row>
      <Box
        width={TOUCH_SIZE}
        height={36}
        alignItems="center"
        justifyContent="center"
        overflow="hidden"
        borderRadius="control"
        borderWidth={1}
        borderStyle={kind === 'requested' ? 'dashed' : 'solid'}
        borderColor={isOutlined ? ink : 'gridLine'}
        backgroundColor={ground}
      >
        {kind === 'blocked' && <Stripes width={TOUCH_SIZE} />}
        <Icon name={icon} size={18} color={ink} />
      </Box>
      <Box flex={1}>
        <Text variant="smallLabel">{t(`booking.calendar.kinds.${kind}`)}</Text>
        <Text variant="caption">{t(`booking.legend.${kind}`)}</Text>
      </Box>
    </Row>
  );
}

/** The grid's corner, which opens the legend. */
export const LegendButton = memo((): ReactElement => {
  const t = useT();
  const { timeZone, latitude } = useSchool();
  const [open, setOpen] = useState(false);
  const kinds = (Object.keys(samples) as (keyof typeof samples)[]).filter(
    kind => kind !== 'night' || latitude !== null,
  );
  return (
    <>
      <Tappable
        onPress={() => setOpen(true)}
        width={LABEL_WIDTH}
        flexDirection="row"
        alignItems="flex-end"
        gap="xs"
        paddingLeft="s"
        paddingBottom="xs"
      >
        <Icon name="information-outline" size={15} color="muted" />
        <Text
          variant="caption"
          numberOfLines={1}
          flexShrink={1}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {t('booking.legend.title')}
        </Text>
      </Tappable>
      {open && (
        <Dialog
          title={t('booking.legend.title')}
          onClose={() => setOpen(false)}
        >
          {kinds.map(kind => (
            <Sample key={kind} kind={kind} />
          ))}
          {/* Takes the focus, so that a keyboard can scroll to the end. */}
          <Box tabIndex={0}>
            <Text variant="caption">
              {t('booking.legend.tips', { zone: timeZone })}
            </Text>
          </Box>
        </Dialog>
      )}
    </>
  );
});
