import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { writeRideGpx } from '@core/gpx';
import type { Ride } from '@core/model';
import { MedalList } from '@features/pois';
import { Busy, Button, Dialog, IconButton, Notice, Screen } from '@shared/components';
import type { RootStackParamList } from '@shared/config';
import { space } from '@shared/design';
import { shareGpx } from '@shared/files';
import { t, withCause } from '@shared/i18n';
import { attempt } from '@shared/savedList';
import { savedRides, useSavedRides } from '@shared/storage';

import { RideFacts } from '../components/RideFacts';
import { TrackMap } from '../components/TrackMap';
import { useStoredRide } from '../hooks/useStoredRide';

type RideDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'RideDetail'>;

const shareRide = (ride: Ride): Promise<boolean> =>
  attempt(t('history.couldNotShare'), () =>
    shareGpx(`${ride.startedAt.slice(0, 10)} ${ride.name}`, writeRideGpx(ride)),
  );

export function RideDetailScreen({ navigation, route }: RideDetailScreenProps): ReactElement {
  const { rideId } = route.params;
  const { ride, error, retry } = useStoredRide(rideId);
  // The figures show at once, and also when the track cannot be read.
  const summary = useSavedRides(({ summaries }) => summaries.find(({ id }) => id === rideId)) ?? ride;
  const [isAsking, setAsking] = useState(false);
  const [isSharing, setSharing] = useState(false);
  const hasNoTrack = ride?.track.length === 0;

  function share(): void {
    setSharing(true);
    void (ride && shareRide(ride))?.finally(() => setSharing(false));
  }

  function deleteRide(): void {
    setAsking(false);
    void attempt(t('history.couldNotDelete'), async () => {
      await savedRides.remove(rideId);
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <Screen
      title={summary?.name || t('history.ride')}
      onBack={navigation.goBack}
      scrolls={false}
      actions={
        <IconButton
          icon="delete-outline"
          color="white"
          label={t('history.deleteRide')}
          onPress={() => setAsking(true)}
        />
      }
      footer={
        <Button
          icon="export-variant"
          label={t('history.share')}
          onPress={share}
          isDisabled={!ride || hasNoTrack}
          isBusy={isSharing}
        />
      }
    >
      {error || hasNoTrack ? null : (
        <View style={styles.map}>{ride ? <TrackMap ride={ride} /> : <Busy />}</View>
      )}
      <ScrollView tabIndex={0} style={styles.facts} contentContainerStyle={styles.content}>
        {error ? (
          <Notice
            tone="error"
            text={withCause(t('history.couldNotOpen'), error)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        ) : null}
        {hasNoTrack ? <Notice text={t('history.noTrack')} /> : null}
        {summary ? <RideFacts ride={summary} /> : null}
        {ride ? <MedalList places={ride.medalPlaces} /> : null}
      </ScrollView>
      {isAsking ? (
        <Dialog
          title={t('history.deleteTitle')}
          message={t('history.deleteHint')}
          onDismiss={() => setAsking(false)}
          actions={[{ label: t('common.delete'), variant: 'danger', onPress: deleteRide }]}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '45%', justifyContent: 'center' },
  facts: { flex: 1 },
  content: { gap: space.md, padding: space.md },
});
