import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Ride } from '@core/model';
import { RideFacts, TrackMap } from '@features/history';
import { MedalList } from '@features/pois';
import { Button, Card, Dialog, Notice, Screen, SwitchRow, Text, Wrap } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { useRideSaving } from '../hooks/useRideSaving';

interface SummaryPageProps {
  ride: Ride;
}

export function SummaryPage({ ride }: SummaryPageProps): ReactElement {
  const { goBack } = useNavigation();
  const { health, isBusy, failure, save, discard } = useRideSaving(ride);
  const [isAsking, setAsking] = useState(false);
  const confirmDiscard = (): void => {
    setAsking(false);
    discard();
  };
  const footer = (
    <Wrap>
      {failure ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="label"
          color="danger"
          maxScale={1.3}
          style={styles.failure}
        >
          {failure}
        </Text>
      ) : null}
      <Button
        label={t('ride.discard')}
        variant="neutral"
        isLarge
        isDisabled={isBusy}
        onPress={() => setAsking(true)}
        style={styles.discard}
      />
      <Button
        label={t(failure ? 'common.retry' : 'common.save')}
        isLarge
        isBusy={isBusy}
        onPress={save}
        style={styles.save}
      />
    </Wrap>
  );
  return (
    <Screen title={t('ride.summary')} onBack={goBack} footer={footer}>
      <RideFacts ride={ride} />
      {health ? (
        <Card style={styles.health}>
          <SwitchRow
            icon="heart-pulse"
            title={t('ride.saveToHealth')}
            isOn={health.isOn}
            onChange={health.change}
            isDisabled={isBusy}
          />
        </Card>
      ) : null}
      {health?.isRefused ? <Notice tone="caution" text={t('ride.healthRefused')} /> : null}
      <MedalList places={ride.medalPlaces} />
      <TrackMap ride={ride} />
      {isAsking ? (
        <Dialog
          title={t('ride.discardQuestion')}
          message={t('ride.discardHint')}
          actions={[{ label: t('ride.discardRide'), variant: 'danger', onPress: confirmDiscard }]}
          onDismiss={() => setAsking(false)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Beside Retry, where it is seen however far the page is scrolled.
  failure: { width: '100%' },
  health: { paddingVertical: space.xs },
  discard: { flexGrow: 1 },
  save: { flexGrow: 3 },
});
