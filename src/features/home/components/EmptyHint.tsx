import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { importFromPicker } from '@features/library';
import { Button, Card, Wrap } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { rideDemo } from '../services/demo.service';

interface EmptyHintProps {
  onDiscover: () => void;
}

export function EmptyHint({ onDiscover }: EmptyHintProps): ReactElement {
  return (
    <Card isFloating title={t('home.emptyHint')}>
      <Wrap>
        <Button
          variant="tonal"
          icon="file-import-outline"
          label={t('home.importGpx')}
          onPress={() => void importFromPicker()}
          style={styles.action}
        />
        <Button
          variant="tonal"
          icon="compass-outline"
          label={t('home.discover')}
          onPress={onDiscover}
          style={styles.action}
        />
        <Button
          variant="tonal"
          icon="play-circle-outline"
          label={t('home.demo')}
          onPress={() => void rideDemo()}
          style={styles.action}
        />
      </Wrap>
    </Card>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm } });
