import type { ReactElement } from 'react';

import { Notice } from '@shared/components';
import { t } from '@shared/i18n';

import { turnLocationOn } from '../services/locationAccess.service';

export function LocationOffNotice(): ReactElement {
  const action = { label: t('home.turnOn'), onPress: () => void turnLocationOn() };
  return <Notice icon="crosshairs-off" text={t('home.locationOff')} action={action} />;
}
