import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Units } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Text } from '@shared/components';
import { space, themedStyles } from '@shared/design';
import {
  clockText,
  distanceQuantity,
  durationText,
  numberText,
  quantityText,
  speedQuantity,
  t,
} from '@shared/i18n';

import { useIsCompact } from '../hooks/useIsCompact';
import { useSeen } from '../hooks/useSeen';
import type { RideView } from '../services/rideRunner.types';
import { arrivalMsOf, distanceLeftM, isPausedByHand } from '../services/sign.utils';

const UNKNOWN = '–';

type Reading = Record<'value' | 'caption' | 'label', string>;

type Gauge = (view: RideView, units: Units) => Reading;

const speedOf: Gauge = (view, units) => {
  const speed = speedQuantity(view.speedMps, units);
  return view.rider && !view.isWeakSignal && !isPausedByHand(view)
    ? { value: speed.value, caption: speed.unit, label: t('ride.speedIs', { speed: quantityText(speed) }) }
    : { value: UNKNOWN, caption: speed.unit, label: t('ride.speedUnknown') };
};

/** On arrival nothing is left, so distance and time tell of the ride instead. */
const distanceOf: Gauge = (view, units) => {
  const distance = distanceQuantity(view.hasArrived ? view.distanceM : distanceLeftM(view), units);
  const key = view.hasArrived ? 'ride.ridden' : 'ride.left';
  const label = t(key, { distance: quantityText(distance) });
  return { value: distance.value, caption: t(key, { distance: distance.unit }), label };
};

const timeOf: Gauge = (view) => {
  if (view.hasArrived) {
    const label = `${t('history.movingTime')} ${durationText(view.movingTimeS)}`;
    return { value: numberText(view.movingTimeS / 60), caption: t('ride.minutes'), label };
  }
  const clock = clockText(arrivalMsOf(view));
  // "PM" does not fit beside the digits.
  const [value, ...dayPeriod] = clock.split(/\s/);
  return {
    value,
    caption: [...dayPeriod, t('ride.arrival')].join(' '),
    label: t('ride.arrivalAt', { clock }),
  };
};

interface DialProps {
  gauge: Gauge;
}

function Dial({ gauge }: DialProps): ReactElement {
  const styles = useStyles();
  const { units } = useMeasures();
  const { value, caption, label } = useSeen((view) => gauge(view, units));
  return (
    <View accessible role="group" aria-label={label} style={styles.dial}>
      <Text variant="figure" maxScale={useIsCompact() ? 1 : undefined} style={styles.digits}>
        {value}
      </Text>
      <Text variant="label" color="textMuted" maxScale={1.2} numberOfLines={1}>
        {caption}
      </Text>
    </View>
  );
}

export function BikeComputer(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Dial gauge={speedOf} />
      <View style={styles.divider} />
      <Dial gauge={distanceOf} />
      <View style={styles.divider} />
      <Dial gauge={timeOf} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row' },
  // Wider than their usual figures, so that one stays in its place when another gains a digit.
  dial: { flexGrow: 1, flexShrink: 0, minWidth: '28%', alignItems: 'center' },
  divider: { width: 1, marginVertical: space.xs, backgroundColor: palette.border },
  digits: { fontVariant: ['tabular-nums'] },
}));
