import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { Waypoint } from '@core/model';
import { IconButton, Text } from '@shared/components';
import { radius, shadow, space, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import type { Insets } from '../types';

interface MapNotesProps {
  padding: Insets;
  waypoint: Waypoint | null;
  onCloseWaypoint: () => void;
}

/** The credits and a tapped waypoint's description, at the foot of the uncovered part of the map. */
export function MapNotes({ padding, waypoint, onCloseWaypoint }: MapNotesProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.area, padding]}>
      {waypoint ? (
        <View style={styles.card} aria-live="polite">
          <ScrollView contentContainerStyle={styles.texts} tabIndex={0}>
            <Text variant="strong">{waypoint.name || t('map.waypoint')}</Text>
            {waypoint.desc ? <Text variant="label">{waypoint.desc}</Text> : null}
          </ScrollView>
          <IconButton icon="close" label={t('common.close')} onPress={onCloseWaypoint} isLarge />
        </View>
      ) : null}
      <Text variant="caption" color="textMuted" maxScale={1} style={styles.credits}>
        {t('map.credits')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  area: { position: 'absolute', justifyContent: 'flex-end', padding: space.xs, pointerEvents: 'box-none' },
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    maxHeight: 180,
    margin: space.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
  texts: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.md, paddingLeft: space.lg },
  credits: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.xs,
    fontSize: 10,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
}));
