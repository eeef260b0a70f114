import { type ReactElement, useEffect, useState } from 'react';

import { OFFLINE_PACK, type Route } from '@core/model';
import type { PackEstimate } from '@core/offline';
import { useMeasures } from '@features/preferences';
import { Dialog, FigureRow, Notice } from '@shared/components';
import { usesLocalServices } from '@shared/config';
import { megabytesText, t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import { expectedPackSize } from '../services/packDownload.service';
import { limitText, markText } from '../utils/packText.utils';

interface DownloadPromptProps {
  route: Route;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DownloadPrompt({ route, onConfirm, onDismiss }: DownloadPromptProps): ReactElement {
  const { distance, units } = useMeasures();
  const isOnline = useIsOnline();
  const [estimate, setEstimate] = useState<PackEstimate | null>(null);
  useEffect(() => void expectedPackSize(route).then(setEstimate), [route]);

  const obstacle =
    (usesLocalServices && t('map.noTileService')) || (!isOnline && t('offline.needsConnection'));
  const size = estimate && megabytesText(Math.min(estimate.bytes, OFFLINE_PACK.maxBytes));
  return (
    <Dialog
      icon="download"
      title={t('offline.promptTitle')}
      message={t('offline.promptMessage', { margin: distance(OFFLINE_PACK.marginM) })}
      onDismiss={onDismiss}
      actions={[
        { label: t('offline.confirm'), onPress: onConfirm, isDisabled: Boolean(obstacle) || !estimate },
      ]}
    >
      <FigureRow
        figures={[
          { label: t('common.distance'), value: distance(route.distanceM) },
          { label: t('offline.estimate'), value: size ? t('offline.about', { size }) : '…' },
        ]}
      />
      {typeof estimate?.stopsAtM === 'number' ? (
        <Notice
          tone="caution"
          text={t('offline.overLimit', {
            size: megabytesText(estimate.bytes),
            limit: limitText(),
            mark: markText(estimate.stopsAtM, route.distanceM, units),
          })}
        />
      ) : null}
      {obstacle ? <Notice tone="caution" text={obstacle} /> : null}
    </Dialog>
  );
}
