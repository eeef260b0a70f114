import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { type IconName, ListRow } from '@shared/components';
import { usePalette } from '@shared/design';

interface WorkingRowProps {
  icon: IconName;
  title: string;
  work: () => Promise<unknown>;
}

/** For what takes seconds on a long tour: it shows that it is at work, and takes no second tap meanwhile. */
export function WorkingRow({ work, ...row }: WorkingRowProps): ReactElement {
  const { primary } = usePalette();
  const [isWorking, setWorking] = useState(false);
  const handlePress = (): void => {
    setWorking(true);
    void work().finally(() => setWorking(false));
  };
  return (
    <ListRow
      {...row}
      trailing={isWorking ? <ActivityIndicator color={primary} aria-hidden /> : null}
      isDisabled={isWorking}
      onPress={handlePress}
    />
  );
}
