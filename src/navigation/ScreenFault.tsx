import type { ReactElement } from 'react';

import { stopRide, useRideStatus } from '@features/ride';
import { clearOffer } from '@features/routing';
import { Button, EmptyState, Notice, Screen } from '@shared/components';
import { rootNavigation } from '@shared/config';
import { explain, t } from '@shared/i18n';

interface ScreenFaultProps {
  error: unknown;
  onRetry: () => void;
}

export function ScreenFault({ error, onRetry }: ScreenFaultProps): ReactElement {
  const isRiding = useRideStatus() === 'riding';
  const handleLeave = (): void => {
    // The route on offer may be what cannot be drawn, and the Map would draw it too.
    clearOffer();
    if (rootNavigation.isReady()) rootNavigation.resetRoot({ routes: [{ name: 'Tabs' }] });
    onRetry();
  };
  const waysOut = (
    <>
      <Button isLarge label={t('common.retry')} onPress={onRetry} />
      <Button isLarge variant="neutral" label={t('home.crash.toMap')} onPress={handleLeave} />
      {isRiding ? (
        <Button isLarge variant="danger" label={t('home.crash.stopRide')} onPress={() => void stopRide()} />
      ) : null}
    </>
  );
  return (
    <Screen title={t('common.appName')} footer={waysOut}>
      <EmptyState icon="alert-circle-outline" title={t('home.crash.title')} hint={explain(error)}>
        {isRiding ? <Notice text={t('home.crash.riding')} /> : null}
      </EmptyState>
    </Screen>
  );
}
