import type { ReactElement } from 'react';

import { Busy, Notice } from '@shared/components';
import { t, withCause } from '@shared/i18n';

import type { ForecastState } from '../hooks/useRouteWeather';

interface ForecastNoticeProps {
  forecast: ForecastState;
}

/** Stands in place of a forecast that is not there. */
export function ForecastNotice({ forecast }: ForecastNoticeProps): ReactElement {
  const { status, error, reload, isOffline } = forecast;
  if (isOffline) return <Notice icon="cloud-off-outline" text={t('weather.offline')} />;
  if (status !== 'failed') return <Busy text={t('weather.loading')} />;
  return (
    <Notice
      icon="cloud-off-outline"
      text={withCause(t('weather.unavailable'), error)}
      action={{ label: t('common.retry'), onPress: reload }}
    />
  );
}
