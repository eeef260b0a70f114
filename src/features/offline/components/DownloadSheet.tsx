import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { bytesOf, isActive, type OfflinePack, reachOf } from '@core/offline';
import { useMeasures } from '@features/preferences';
import { Button, Notice, ProgressBar, Sheet, showToast, Text } from '@shared/components';
import { space } from '@shared/design';
import { megabytesText, t, withCause } from '@shared/i18n';

import { cancelDownload } from '../services/packDownload.service';
import { removePack } from '../services/packKeeper.service';
import { isPaused, limitText, markText, progressOf, reachText } from '../utils/packText.utils';

/** The route's map and its credits stay in view. */
const MAX_HEIGHT_PCT = 56;

interface DownloadSheetProps {
  pack: OfflinePack;
  onResume: () => void;
  onClose: () => void;
}

function adviceFor(pack: OfflinePack): string {
  if (pack.status === 'failed')
    return t(`offline.advice.${pack.cause ?? 'interrupted'}`, { limit: limitText() });
  if (pack.status === 'done')
    return t(pack.hasStreetNames ? 'offline.advice.done' : 'offline.advice.noNames');
  return t(`offline.advice.${pack.status}`);
}

export function DownloadSheet({ pack, onResume, onClose }: DownloadSheetProps): ReactElement {
  const { units } = useMeasures();
  const isRunning = isActive(pack);
  const isFailed = pack.status === 'failed';
  const atM = isRunning ? progressOf(pack) : reachOf(pack);
  const canGoOn = isFailed || (!isRunning && !pack.hasStreetNames);
  const title = isFailed && isPaused(pack) ? t('offline.title.paused') : t(`offline.title.${pack.status}`);

  const handleRemove = (): void => {
    onClose();
    removePack(pack.routeId).catch((error: unknown) =>
      showToast(withCause(t('offline.couldNotClear'), error), { isError: true }),
    );
  };

  return (
    <Portal>
      <Sheet title={title} onClose={onClose} heightPct={MAX_HEIGHT_PCT}>
        <View style={styles.body}>
          <View style={styles.figures}>
            <Text variant="strong" maxScale={1.5}>
              {isRunning ? markText(atM, pack.lengthM, units) : reachText(pack, units)}
            </Text>
            <Text color="textMuted" maxScale={1.5}>
              {megabytesText(bytesOf(pack))}
            </Text>
          </View>
          <ProgressBar label={title} share={atM / (pack.lengthM || 1)} />
          {isFailed && !isPaused(pack) ? (
            <Notice tone="error" text={adviceFor(pack)} />
          ) : (
            <Text variant="note" color="textMuted" maxScale={1.5} aria-live="polite">
              {adviceFor(pack)}
            </Text>
          )}
          {canGoOn ? (
            <Button label={t(isPaused(pack) ? 'offline.resume' : 'common.retry')} onPress={onResume} />
          ) : null}
          {isRunning || canGoOn ? null : <Button label={t('common.done')} onPress={onClose} />}
          {isRunning ? (
            <Button
              label={t('common.cancel')}
              variant="neutral"
              onPress={() => void cancelDownload(pack.routeId)}
            />
          ) : (
            <Button label={t('offline.remove')} variant="text" onPress={handleRemove} />
          )}
        </View>
      </Sheet>
    </Portal>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
