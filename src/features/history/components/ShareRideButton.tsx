import { type ReactElement, useState } from 'react';

import { writeRideGpx } from '@core/gpx';
import type { Ride } from '@core/model';
import { Button } from '@shared/components';
import { shareGpx } from '@shared/files';
import { t } from '@shared/i18n';
import { attempt } from '@shared/savedList';

/** By the rider's own calendar, as History shows it. */
function dayOf({ startedAt }: Ride): string {
  const start = new Date(startedAt);
  return new Date(start.getTime() - 60_000 * start.getTimezoneOffset()).toISOString().slice(0, 10);
}

interface ShareRideButtonProps {
  /** Missing until its track has been read. */
  ride?: Ride;
}

export function ShareRideButton({ ride }: ShareRideButtonProps): ReactElement {
  const [isBusy, setBusy] = useState(false);

  async function share(): Promise<void> {
    if (!ride) return;
    setBusy(true);
    await attempt(t('history.couldNotShare'), () =>
      shareGpx(`${dayOf(ride)} ${ride.name}`, writeRideGpx(ride)),
    );
    setBusy(false);
  }

  return (
    <Button
      icon="export-variant"
      label={t('history.share')}
      onPress={share}
      isDisabled={!ride?.track.length}
      isBusy={isBusy}
    />
  );
}
