export { WeatherAheadSheet } from './components/WeatherAheadSheet';
export { WeatherStrip } from './components/WeatherStrip';
export { useRouteWeather } from './hooks/useRouteWeather';
export { localWeather } from './services/localWeather.service';
export { createOpenMeteo } from './services/openMeteoForecast.service';
export { windLines } from './utils/windLines.utils';
