import type { ReactElement } from 'react';

import { Icon, Text, Touchable } from '@shared/components';
import { space, target, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { followRide } from '../services/rideCommands.service';
import { useRideStatus } from '../store/rideStore';

/** Above the tabs: the way back to a ride that is running or waiting. */
export function RideBar(): ReactElement | null {
  const styles = useStyles();
  const status = useRideStatus();
  if (status === 'idle') return null;
  return (
    <Touchable label={t(`ride.bar.${status}`)} onPress={followRide} style={styles.bar}>
      <Icon name={status === 'riding' ? 'navigation' : 'bike'} color="white" />
      <Text variant="strong" color="white" maxScale={1.3} style={styles.text}>
        {t(`ride.bar.${status}`)}
      </Text>
      <Icon name="chevron-right" color="white" />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.riding,
    paddingHorizontal: space.lg,
    backgroundColor: palette.cue,
  },
  text: { flex: 1 },
}));
