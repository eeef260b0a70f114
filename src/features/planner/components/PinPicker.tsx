import { type ReactElement, useState } from 'react';

import type { LatLon } from '@core/model';
import { useWhereabouts } from '@features/location';
import { type MapCamera, MapCanvas, type MapPin } from '@features/map';
import { Button, Screen, Text } from '@shared/components';
import { t } from '@shared/i18n';

import { pinLabel, type PointRole } from '../services/points.utils';

const STREET_ZOOM = 14;

interface PinPickerProps {
  pointRole: PointRole;
  initial?: LatLon;
  otherPins: MapPin[];
  near?: LatLon | null;
  onPick: (position: LatLon) => void;
  onBack: () => void;
}

export function PinPicker({
  pointRole,
  initial,
  otherPins,
  near,
  onPick,
  onBack,
}: PinPickerProps): ReactElement {
  const fix = useWhereabouts((whereabouts) => whereabouts.fix);
  const [pin, setPin] = useState(initial);
  const [camera] = useState((): MapCamera | null => {
    const center = initial ?? otherPins.at(-1) ?? near;
    return center ? { kind: 'centre', center, zoom: STREET_ZOOM } : null;
  });
  const footer = (
    <>
      <Text variant="label" color="textMuted" maxScale={1.5} aria-live="polite">
        {pin ? pinLabel(pin) : t('planner.tapMap')}
      </Text>
      <Button label={t('planner.usePin')} isLarge isDisabled={!pin} onPress={() => pin && onPick(pin)} />
    </>
  );
  return (
    <Screen title={pointRole.label} onBack={onBack} scrolls={false} footer={footer}>
      <MapCanvas
        camera={camera}
        rider={fix ? { lat: fix.lat, lon: fix.lon } : undefined}
        pins={pin ? [...otherPins, { ...pin, ...pointRole, id: 'picked' }] : otherPins}
        onPress={setPin}
        onLongPress={setPin}
      />
    </Screen>
  );
}
