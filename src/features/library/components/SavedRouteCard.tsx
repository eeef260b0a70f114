import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { RouteSource, RouteSummary } from '@core/model';
import { OfflineStatus } from '@features/offline';
import { useMeasures } from '@features/preferences';
import { Icon, IconButton, type IconName, Text, Touchable } from '@shared/components';
import { radius, space, target, themedStyles, useHasLargeText, usePalette } from '@shared/design';
import { dateText, t } from '@shared/i18n';

import { routeFiguresText } from '../services/figures.utils';
import { openSavedRoute, shareSavedRoute } from '../services/library.service';
import { deleteWithUndo } from '../store/deletionStore';
import { beginRenaming } from '../store/renamingStore';

const SOURCE_ICONS: Record<RouteSource, IconName> = {
  planned: 'map-marker-path',
  gpx: 'file-marker-outline',
  discovered: 'sign-direction',
  demo: 'play-circle-outline',
  roundtrip: 'autorenew',
};

interface SavedRouteCardProps {
  route: RouteSummary;
  isSwiping: () => boolean;
}

export function SavedRouteCard({ route, isSwiping }: SavedRouteCardProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const hasRoomForTile = !useHasLargeText();
  const [busyId, setBusyId] = useState<string>();
  const { id, name, source, createdAt } = route;
  const figures = routeFiguresText(route, useMeasures());
  const sourceText = t(`library.source.${source}`);
  const labelOf = (action: string): string => t('library.actionOn', { action, name });

  function whileBusy(work: (id: string) => Promise<unknown>): void {
    if (busyId === id) return;
    setBusyId(id);
    void work(id).finally(() => setBusyId(undefined));
  }

  return (
    <View style={styles.card}>
      <Touchable
        label={`${name}, ${figures}, ${sourceText}`}
        aria-busy={busyId === id}
        onPress={() => isSwiping() || whileBusy(openSavedRoute)}
        style={styles.main}
      >
        {hasRoomForTile || busyId === id ? (
          <View style={styles.tile}>
            {busyId === id ? (
              <ActivityIndicator color={palette.primary} aria-hidden />
            ) : (
              <Icon name={SOURCE_ICONS[source]} color="primary" />
            )}
          </View>
        ) : null}
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={4}>
            {name}
          </Text>
          <Text color="textMuted">{figures}</Text>
          <OfflineStatus routeId={id} />
        </View>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.origin}>
          <Text variant="caption">{sourceText}</Text>
          <Text variant="caption" color="textMuted">
            {dateText(Date.parse(createdAt))}
          </Text>
        </View>
        <View style={styles.actions}>
          <IconButton
            icon="pencil-outline"
            color="textMuted"
            label={labelOf(t('library.rename'))}
            onPress={() => beginRenaming(route)}
          />
          <IconButton
            icon="export-variant"
            color="textMuted"
            label={labelOf(t('library.share'))}
            onPress={() => whileBusy(shareSavedRoute)}
          />
          <IconButton
            icon="delete-outline"
            color="danger"
            label={labelOf(t('common.delete'))}
            onPress={() => deleteWithUndo(route)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  main: { flexDirection: 'row', gap: space.md, padding: space.lg, paddingBottom: space.md },
  tile: {
    width: target.normal,
    height: target.normal,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.primaryTint,
  },
  texts: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  origin: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  actions: { flexDirection: 'row' },
}));
