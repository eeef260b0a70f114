import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RoutePoint } from '@core/model';
import { Button, Wrap } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { ClosableCard } from './ClosableCard';

interface DroppedPinCardProps {
  label: string;
  onChoose: (kind: RoutePoint['kind']) => void;
  onClose: () => void;
}

export function DroppedPinCard({ label, onChoose, onClose }: DroppedPinCardProps): ReactElement {
  return (
    <ClosableCard icon="map-marker" title={label} closeLabel={t('common.close')} onClose={onClose}>
      <Wrap>
        {(['start', 'stop', 'destination'] as const).map((kind) => (
          <Button
            key={kind}
            variant={kind === 'destination' ? 'primary' : 'tonal'}
            label={t(`home.pin.${kind}`)}
            onPress={() => onChoose(kind)}
            style={styles.action}
          />
        ))}
      </Wrap>
    </ClosableCard>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm } });
