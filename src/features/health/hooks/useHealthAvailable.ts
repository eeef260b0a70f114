import { useEffect, useState } from 'react';

import { port } from '@shared/ports';

export function useHealthAvailable(): boolean {
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => {
    port('health')
      .isAvailable()
      .then(setIsAvailable, () => setIsAvailable(false));
  }, []);
  return isAvailable;
}
