import type { ReactElement, ReactNode } from 'react';

import { Card, IconButton, type IconName, ListRow } from '@shared/components';
import { space } from '@shared/design';

interface ClosableCardProps {
  icon: IconName;
  title: string;
  description?: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
}

export function ClosableCard({ closeLabel, onClose, children, ...heading }: ClosableCardProps): ReactElement {
  return (
    <Card isFloating style={{ gap: space.sm, paddingTop: space.sm }}>
      <ListRow
        {...heading}
        iconColor="primary"
        trailing={<IconButton icon="close" label={closeLabel} onPress={onClose} />}
      />
      {children}
    </Card>
  );
}
