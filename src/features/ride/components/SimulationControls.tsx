import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@shared/components';
import { radius, space, target, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { currentSession } from '../services/currentRide.service';
import { SIMULATION_RATES, type SimulationRate, useRide } from '../store/rideStore';

interface SimulationControlsProps {
  rate: SimulationRate;
  canLeave: boolean;
}

export function SimulationControls({ rate, canLeave }: SimulationControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={t('ride.simulationRate')} style={styles.rates}>
        {SIMULATION_RATES.map((each) => (
          <Touchable
            key={each}
            role="radio"
            label={`${each}×`}
            aria-checked={each === rate}
            onPress={() => useRide.setState({ simulationRate: each })}
            style={[styles.control, each === rate && styles.chosen]}
          >
            <Text variant="heading" color={each === rate ? 'onAccent' : 'text'} maxScale={1.15}>
              {`${each}×`}
            </Text>
          </Touchable>
        ))}
      </View>
      <Touchable
        label={t('ride.leaveRoute')}
        disabled={!canLeave}
        onPress={() => currentSession()?.simulation?.leaveRoute()}
        style={[styles.control, styles.leave]}
      >
        <Text variant="strong" maxScale={1.15} style={styles.leaveText}>
          {t('ride.leaveRoute')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: space.sm },
  rates: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: palette.fill },
  control: {
    minWidth: target.riding,
    minHeight: target.riding,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: palette.accent },
  leave: { flex: 1, paddingHorizontal: space.xs, backgroundColor: palette.fill },
  leaveText: { textAlign: 'center' },
}));
