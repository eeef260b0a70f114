import type { ReactElement } from 'react';

import type { Address } from '@core/model';
import { ListRow } from '@shared/components';

interface AddressRowProps {
  address: Address;
  onChoose: (address: Address) => void;
}

export function AddressRow({ address, onChoose }: AddressRowProps): ReactElement {
  const [title, ...area] = address.label.split(', ');
  return (
    <ListRow
      icon="map-marker-outline"
      title={title}
      description={area.join(', ')}
      onPress={() => onChoose(address)}
    />
  );
}
