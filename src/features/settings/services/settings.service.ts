import type { Settings } from '@core/model';
import { enableHealth } from '@features/health';
import { changePreferences } from '@features/preferences';
import { showToast } from '@shared/components';
import { t } from '@shared/i18n';
import { attempt } from '@shared/savedList';

export function applySetting(change: Partial<Settings>): void {
  void attempt(t('settings.notSaved'), () => changePreferences(change));
}

export async function switchHealth(isOn: boolean): Promise<void> {
  if (isOn && !(await enableHealth())) showToast(t('settings.healthRefused'));
  else applySetting({ health: isOn });
}
