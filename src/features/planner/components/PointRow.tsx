import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@shared/components';
import { radius, space, target, themedStyles, usePalette, useTextScale } from '@shared/design';
import { t } from '@shared/i18n';

import type { PointRole } from '../services/points.utils';
import type { DraftPoint } from '../types';

/** With less room than this for the text, the buttons move below it. */
const MIN_FIELD_WIDTH = 170;

interface PointRowProps {
  point: DraftPoint;
  pointRole: PointRole;
  onPress: () => void;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

function textOf(point: DraftPoint): string {
  if (point.type === 'place') return point.place.label;
  if (point.type === 'here') return t('planner.here');
  return point.query ? t('planner.lookUp', { query: point.query }) : t('planner.choosePlace');
}

export function PointRow({ point, pointRole, onPress, children }: PointRowProps): ReactElement {
  const styles = useStyles();
  const { label, color, icon, number } = pointRole;
  const flexBasis = MIN_FIELD_WIDTH * useTextScale();
  const isOpen = point.type === 'open';
  return (
    <View style={styles.row}>
      <Touchable label={`${label}, ${textOf(point)}`} onPress={onPress} style={[styles.field, { flexBasis }]}>
        <View style={[styles.badge, { backgroundColor: usePalette()[color] }]}>
          {icon ? (
            <Icon name={icon} size={18} color="white" />
          ) : (
            <Text variant="label" color="white" maxScale={1}>
              {number}
            </Text>
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant={isOpen ? 'body' : 'strong'} color={isOpen ? 'textMuted' : 'text'} numberOfLines={3}>
            {textOf(point)}
          </Text>
        </View>
      </Touchable>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    backgroundColor: palette.fill,
  },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.riding,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  badge: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row' },
}));
