import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMeasures } from '@features/preferences';
import { Text } from '@shared/components';
import { space, themedStyles } from '@shared/design';
import { clockText, distanceQuantity, speedQuantity, t } from '@shared/i18n';

import { useIsCompact } from '../hooks/useIsCompact';

const UNKNOWN = '–';

interface DialProps {
  value: string;
  caption: string;
  label: string;
}

function Dial({ value, caption, label }: DialProps): ReactElement {
  const styles = useStyles();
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

interface BikeComputerProps {
  speedMps: number | null;
  leftM: number;
  arrivalMs: number;
}

export function BikeComputer({ speedMps, leftM, arrivalMs }: BikeComputerProps): ReactElement {
  const styles = useStyles();
  const { units, speed, distance } = useMeasures();
  const pace = speedQuantity(speedMps ?? 0, units);
  const left = distanceQuantity(leftM, units);
  const clock = clockText(arrivalMs);
  // "PM" does not fit beside the digits.
  const [digits, ...dayPeriod] = clock.split(/\s/);
  return (
    <View style={styles.row}>
      <Dial
        value={speedMps === null ? UNKNOWN : pace.value}
        caption={pace.unit}
        label={speedMps === null ? t('ride.speedUnknown') : t('ride.speedIs', { speed: speed(speedMps) })}
      />
      <View style={styles.divider} />
      <Dial
        value={left.value}
        caption={t('ride.left', { distance: left.unit })}
        label={t('ride.left', { distance: distance(leftM) })}
      />
      <View style={styles.divider} />
      <Dial
        value={digits}
        caption={[...dayPeriod, t('ride.arrival')].join(' ')}
        label={t('ride.arrivalAt', { clock })}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row' },
  // Equal columns keep a figure in its place when it gains a digit.
  dial: { flexGrow: 1, flexShrink: 0, minWidth: '24%', alignItems: 'center' },
  divider: { width: 1, marginVertical: space.xs, backgroundColor: palette.border },
  digits: { fontVariant: ['tabular-nums'] },
}));
