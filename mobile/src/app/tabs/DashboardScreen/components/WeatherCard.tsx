import { isStale, type Metar } from '@flight-school/domain/weather';
import type { ReactElement } from 'react';
import {
  Badge,
  Box,
  Button,
  Card,
  Row,
  Spinner,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useMetar } from '../../../../hooks/useMetar';
import { useNow } from '../../../../hooks/useNow';
import { useSchool } from '../../../../hooks/useSchool';
import { useT } from '../../../../translation/useT';

function Report({
  metar,
  cached,
}: {
  metar: Metar;
  cached: boolean;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const stale = isStale(metar, now);
  return (
    <>
      <Box padding="m" borderRadius="control" backgroundColor="neutralSoft">
        <Text
          selectable
          variant="label"
          lineHeight={24}
          letterSpacing={0.4}
          color={cached || stale ? 'neutral' : 'text'}
        >
          {metar.raw}
        </Text>
      </Box>
      <Row gap="s" flexWrap="wrap" justifyContent="space-between">
        <Text variant="caption" flexShrink={1}>
          {t(`dashboard.weather.${cached ? 'cached' : 'observed'}`, {
            time: (stale ? format.dateTime : format.time)(metar.observedAt),
            age: format.age(metar.observedAt, now),
          })}
        </Text>
        {cached && metar.sample && (
          <Badge label={t('dashboard.weather.sample')} />
        )}
        {stale && (
          <Badge
            tone="warning"
            icon="clock-alert-outline"
            label={t('dashboard.weather.stale')}
          />
        )}
      </Row>
    </>
  );
}

export function WeatherCard(): ReactElement {
  const t = useT();
  const { station } = useSchool();
  const { data, isPending, isFetched, isError, isFetching, refetch } =
    useMetar();
  // A retry with nothing cached counts as pending again.
  const noData = isError || (isPending && isFetched);
  const subject = t('dashboard.weather.title', { station });
  const source = t(`dashboard.weather.${data?.sample ? 'sample' : 'metar'}`);

  return (
    <Card
      icon={noData ? 'weather-cloudy-alert' : 'windsock'}
      tone={noData ? 'warning' : 'blue'}
      title={noData ? t('dashboard.weather.noData') : subject}
      detail={noData ? subject : source}
      right={
        noData ? (
          <Button
            compact
            variant="quiet"
            label={t('dashboard.weather.retry')}
            busy={isFetching}
            onPress={refetch}
          />
        ) : (
          isPending && <Spinner />
        )
      }
    >
      {data && <Report metar={data} cached={noData} />}
    </Card>
  );
}
