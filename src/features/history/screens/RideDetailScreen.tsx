import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { MedalList } from '@features/pois';
import { Notice, Screen } from '@shared/components';
import type { RootStackParamList } from '@shared/config';
import { t, withCause } from '@shared/i18n';
import { useSavedRides } from '@shared/storage';

import { DeleteRideButton } from '../components/DeleteRideButton';
import { RideFacts } from '../components/RideFacts';
import { ShareRideButton } from '../components/ShareRideButton';
import { TrackMap } from '../components/TrackMap';
import { useStoredRide } from '../hooks/useStoredRide';

type RideDetailScreenProps = NativeStackScreenProps<RootStackParamList, 'RideDetail'>;

export function RideDetailScreen({ navigation, route }: RideDetailScreenProps): ReactElement {
  const { rideId } = route.params;
  const { ride, error, retry } = useStoredRide(rideId);
  // The figures show at once, and also when the track cannot be read.
  const summary = useSavedRides(({ summaries }) => summaries.find(({ id }) => id === rideId)) ?? ride;
  return (
    <Screen
      title={summary?.name || t('history.ride')}
      onBack={navigation.goBack}
      actions={<DeleteRideButton rideId={rideId} />}
      footer={<ShareRideButton ride={ride} />}
    >
      {summary ? <RideFacts ride={summary} /> : null}
      {error ? (
        <Notice
          tone="error"
          text={withCause(t('history.couldNotOpen'), error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <TrackMap ride={ride} />
      )}
      {ride ? <MedalList places={ride.medalPlaces} /> : null}
    </Screen>
  );
}
