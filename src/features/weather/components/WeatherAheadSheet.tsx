import type { ReactElement } from 'react';

import type { Route } from '@core/model';
import type { StationWeather } from '@core/weather';
import { useMeasures } from '@features/preferences';
import { ListRow, Sheet, Text } from '@shared/components';
import { useHasLargeText } from '@shared/design';
import { t } from '@shared/i18n';

import { ForecastFooter } from './ForecastFooter';
import { ForecastNotice } from './ForecastNotice';
import { WindArrow } from './WindArrow';
import { useRouteWeather } from '../hooks/useRouteWeather';
import { stationTexts } from '../utils/stationTexts.utils';

interface StationRowProps {
  station: StationWeather;
  place: string;
}

/** Its arrow is as the rider meets the wind: down is a headwind. */
function StationRow({ station, place }: StationRowProps): ReactElement {
  const { time, temperature, rainAndWind } = stationTexts(station, useMeasures());
  const { windDirDeg, bearingDeg } = station;
  const hasRoom = !useHasLargeText();
  return (
    <ListRow
      title={`${time} · ${place}`}
      description={hasRoom ? rainAndWind : `${temperature} · ${rainAndWind}`}
      leading={<WindArrow fromDeg={windDirDeg === null ? null : windDirDeg - bearingDeg} size={28} />}
      trailing={hasRoom ? <Text variant="title">{temperature}</Text> : null}
    />
  );
}

interface WeatherAheadSheetProps {
  route: Route;
  progressM: number;
  leftS: number;
  onClose: () => void;
}

export function WeatherAheadSheet({
  route,
  progressM,
  leftS,
  onClose,
}: WeatherAheadSheetProps): ReactElement {
  const { distance } = useMeasures();
  const forecast = useRouteWeather(route, progressM, leftS);
  const placeOf = ({ alongM }: StationWeather, index: number): string =>
    index === 0
      ? t('weather.here')
      : t('weather.ahead', { distance: distance(Math.max(0, alongM - progressM)) });
  return (
    <Sheet title={t('weather.aheadTitle')} onClose={onClose}>
      {forecast.value ? (
        <>
          {forecast.value.stations.map((station, index) => (
            <StationRow key={station.alongM} station={station} place={placeOf(station, index)} />
          ))}
          <ForecastFooter reachesEnd={forecast.value.reachesEnd} isLarge />
        </>
      ) : (
        <ForecastNotice forecast={forecast} />
      )}
    </Sheet>
  );
}
