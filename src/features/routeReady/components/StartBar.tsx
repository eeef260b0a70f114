import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@core/model';
import { saveRouteOrTell } from '@features/library';
import { Button } from '@shared/components';
import { space, useTextScale } from '@shared/design';
import { t } from '@shared/i18n';
import { useSavedRoutes } from '@shared/storage';

import { setOff } from '../services/setOff.service';
import { useRouteEdit } from '../store/routeEditStore';

interface StartBarProps {
  route: Route;
}

export function StartBar({ route }: StartBarProps): ReactElement {
  const isSaved = useSavedRoutes(({ summaries }) => summaries.some(({ id }) => id === route.id));
  const isChanging = useRouteEdit((edit) => edit.isBusy);
  const hasIcons = useTextScale() < 1.3;
  const [running, setRunning] = useState<'save' | 'start' | null>(null);
  const run = (name: 'save' | 'start', work: Promise<unknown>): void => {
    setRunning(name);
    void work.finally(() => setRunning(null));
  };
  return (
    <View style={styles.bar}>
      <Button
        isLarge
        variant="tonal"
        icon={hasIcons ? (isSaved ? 'bookmark-check' : 'bookmark-outline') : undefined}
        label={isSaved ? t('routeReady.saved') : t('common.save')}
        isDisabled={isSaved || isChanging}
        isBusy={running === 'save'}
        onPress={() => run('save', saveRouteOrTell(route))}
        style={styles.save}
      />
      <Button
        isLarge
        variant="riding"
        icon={hasIcons ? 'navigation' : undefined}
        label={t('routeReady.start')}
        isBusy={running === 'start' || isChanging}
        onPress={() => run('start', setOff(route, false))}
        style={styles.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  save: { flexGrow: 1, paddingHorizontal: space.sm },
  start: { flexGrow: 4, paddingHorizontal: space.sm },
});
