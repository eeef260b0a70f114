import { type ReactElement, useState } from 'react';

import { attempt } from './attempt';
import { Dialog, Notice } from '../components';
import { t } from '../i18n';

interface UnreadableNoticeProps {
  ids: string[];
  onRetry: () => Promise<void>;
  onDelete: (id: string) => Promise<void>;
}

export function UnreadableNotice({ ids, onRetry, onDelete }: UnreadableNoticeProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const closeAnd = (work: () => Promise<unknown>) => () => {
    setOpen(false);
    void work();
  };
  const deleteAll = (): Promise<boolean> =>
    attempt(t('storage.couldNotDelete'), () => Promise.all(ids.map(onDelete)));
  return (
    <>
      <Notice
        tone="caution"
        text={t('storage.unreadable', { count: ids.length })}
        action={{ label: t('storage.details'), onPress: () => setOpen(true) }}
      />
      {isOpen ? (
        <Dialog
          title={t('storage.unreadableTitle')}
          message={t('storage.unreadableHint')}
          onDismiss={() => setOpen(false)}
          actions={[
            { label: t('common.delete'), variant: 'danger', onPress: closeAnd(deleteAll) },
            { label: t('common.retry'), onPress: closeAnd(onRetry) },
          ]}
        />
      ) : null}
    </>
  );
}
