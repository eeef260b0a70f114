import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Dialog, IconButton } from '@shared/components';
import { t } from '@shared/i18n';
import { attempt } from '@shared/savedList';
import { savedRides } from '@shared/storage';

interface DeleteRideButtonProps {
  rideId: string;
}

/** For the header. It asks first, and leaves the screen afterwards. */
export function DeleteRideButton({ rideId }: DeleteRideButtonProps): ReactElement {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);

  function deleteRide(): void {
    setAsking(false);
    void attempt(t('history.couldNotDelete'), async () => {
      await savedRides.remove(rideId);
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        color="white"
        label={t('history.deleteRide')}
        onPress={() => setAsking(true)}
      />
      {isAsking ? (
        <Dialog
          title={t('history.deleteTitle')}
          message={t('history.deleteHint')}
          onDismiss={() => setAsking(false)}
          actions={[{ label: t('common.delete'), variant: 'danger', onPress: deleteRide }]}
        />
      ) : null}
    </>
  );
}
