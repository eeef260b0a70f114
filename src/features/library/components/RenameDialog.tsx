import { type ReactElement, useState } from 'react';

import { LONGEST_NAME } from '@core/gpx';
import type { RouteSummary } from '@core/model';
import { Dialog, Notice, TextField } from '@shared/components';
import { t, withCause } from '@shared/i18n';

import { renameSavedRoute } from '../services/library.service';
import { endRenaming, useRenaming } from '../store/renamingStore';

interface NameFormProps {
  route: RouteSummary;
}

function NameForm({ route }: NameFormProps): ReactElement {
  const [typed, setTyped] = useState(route.name);
  const [failure, setFailure] = useState('');
  const [isSaving, setSaving] = useState(false);
  const name = typed.replace(/\s+/g, ' ').trim();

  function save(): void {
    if (!name || isSaving) return;
    setSaving(true);
    renameSavedRoute(route.id, name).then(endRenaming, (error: unknown) => {
      setSaving(false);
      setFailure(withCause(t('library.couldNotSave'), error));
    });
  }

  return (
    <Dialog
      title={t('library.renameTitle')}
      onDismiss={endRenaming}
      actions={[
        {
          label: t(failure ? 'common.retry' : 'common.save'),
          onPress: save,
          isDisabled: !name,
          isBusy: isSaving,
        },
      ]}
    >
      <TextField
        label={t('library.name')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
        maxLength={LONGEST_NAME}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      {failure ? <Notice tone="error" text={failure} /> : null}
    </Dialog>
  );
}

export function RenameDialog(): ReactElement | null {
  const route = useRenaming((renaming) => renaming.route);
  return route && <NameForm route={route} />;
}
