import type { ReactElement } from 'react';

import { useMeasures } from '@features/preferences';
import { Dialog, ProgressBar, Text } from '@shared/components';
import { explain, t } from '@shared/i18n';

import { acceptImport, endImport, useImport } from '../store/importStore';

/** The dialog of an import: its progress, or what is wrong with the file. Mounted once. */
export function ImportProgress(): ReactElement | null {
  const step = useImport((state) => state.step);
  const { distance } = useMeasures();
  if (!step) return null;

  const fileName = step.fileName ? (
    <Text variant="label" color="textMuted" numberOfLines={2}>
      {step.fileName}
    </Text>
  ) : null;

  switch (step.kind) {
    case 'reading':
      return (
        <Dialog title={t('library.import.reading')} onDismiss={endImport}>
          {fileName}
          <ProgressBar label={t('library.import.reading')} share={step.percent / 100} />
        </Dialog>
      );
    case 'failed':
      return (
        <Dialog title={t('library.import.failed')} dismissLabel={t('common.close')} onDismiss={endImport}>
          {fileName}
          <Text>{explain(step.error)}</Text>
        </Dialog>
      );
    case 'cutOff':
      return (
        <Dialog
          title={t('library.import.cutOff')}
          onDismiss={endImport}
          actions={[{ label: t('library.import.openPart'), onPress: () => acceptImport(step.found) }]}
        >
          {fileName}
          <Text>{t('library.import.cutOffHint', { distance: distance(step.found.route.distanceM) })}</Text>
        </Dialog>
      );
  }
}
