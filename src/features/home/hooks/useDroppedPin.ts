import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Address, LatLon, RoutePoint } from '@core/model';
import type { MapPin } from '@features/map';
import { pinLabel, planWith } from '@features/planner';

interface DroppedPin {
  pin: MapPin | null;
  drop: (place: LatLon) => void;
  lift: () => void;
  /** Takes the pin or a found address to the Planner. */
  plan: (kind: RoutePoint['kind'], address: Address) => void;
}

export function useDroppedPin(): DroppedPin {
  const navigation = useNavigation();
  const [pin, setPin] = useState<MapPin | null>(null);
  return {
    pin,
    drop: (place) =>
      setPin({ ...place, id: 'pin', color: 'pinStop', icon: 'map-marker', label: pinLabel(place) }),
    lift: () => setPin(null),
    plan: (kind, { lat, lon, label }) => {
      planWith(kind, { lat, lon, label });
      setPin(null);
      navigation.navigate('Planner');
    },
  };
}
