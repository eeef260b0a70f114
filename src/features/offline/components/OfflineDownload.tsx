import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@core/model';
import { Tile, Wrap } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { DownloadPrompt } from './DownloadPrompt';
import { DownloadSheet } from './DownloadSheet';
import { OfflineStatus } from './OfflineStatus';
import { startDownload } from '../services/packDownload.service';
import { usePacks } from '../store/packsStore';
import type { PrepareRoute } from '../types';

interface OfflineDownloadProps {
  route: Route;
  prepare: PrepareRoute;
  /** Further tiles in the row. */
  children: ReactNode;
}

/** The tile and status line of a route's download. The download itself goes on without them. */
export function OfflineDownload({ route, prepare, children }: OfflineDownloadProps): ReactElement {
  const pack = usePacks(({ packs }) => packs[route.id]);
  const [opened, setOpened] = useState<{ routeId: string; part: 'prompt' | 'sheet' } | null>(null);
  const part = opened?.routeId === route.id ? opened.part : null;
  const close = (): void => setOpened(null);

  const start = (): void => {
    void startDownload(route, prepare);
    setOpened({ routeId: route.id, part: 'sheet' });
  };

  return (
    <View style={styles.block}>
      <Wrap>
        <Tile
          isRaised
          label={t(pack ? 'offline.manage' : 'offline.download')}
          icon={pack ? 'map-outline' : 'download'}
          onPress={() => setOpened({ routeId: route.id, part: pack ? 'sheet' : 'prompt' })}
        />
        {children}
      </Wrap>
      <OfflineStatus routeId={route.id} />
      {part === 'prompt' ? <DownloadPrompt route={route} onConfirm={start} onDismiss={close} /> : null}
      {part === 'sheet' && pack ? <DownloadSheet pack={pack} onResume={start} onClose={close} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm } });
