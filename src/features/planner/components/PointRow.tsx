import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@shared/components';
import { radius, space, target, themedStyles, usePalette, useTextScale } from '@shared/design';
import { t } from '@shared/i18n';

import type { PointRole } from '../services/points.utils';
import type { DraftPoint } from '../types';

/** With less room than this for the text, the buttons move below it. */
const MIN_FIELD_WIDTH = 110;
const MAX_SCALE = 1.5;

interface PointRowProps {
  point: DraftPoint;
  pointRole: PointRole;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

function textOf(point: DraftPoint): string {
  if (point.type === 'place') return point.place.label;
  if (point.type === 'here') return t('planner.here');
  return point.query ? t('planner.lookUp', { query: point.query }) : t('planner.choosePlace');
}

/** A point on the plan's dot-and-line timeline. */
export function PointRow({
  point,
  pointRole,
  isFirst,
  isLast,
  onPress,
  children,
}: PointRowProps): ReactElement {
  const styles = useStyles();
  const { label, color, icon, number } = pointRole;
  const flexBasis = MIN_FIELD_WIDTH * Math.min(useTextScale(), MAX_SCALE);
  const isOpen = point.type === 'open';
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.line, isFirst && styles.noLine]} />
        <View style={[styles.badge, { backgroundColor: usePalette()[color] }]}>
          {icon ? (
            <Icon name={icon} size={18} color="white" />
          ) : (
            <Text variant="label" color="white" maxScale={1}>
              {number}
            </Text>
          )}
        </View>
        <View style={[styles.line, isLast && styles.noLine]} />
      </View>
      <View style={styles.box}>
        <Touchable
          label={`${label}, ${textOf(point)}`}
          onPress={onPress}
          style={[styles.field, { flexBasis }]}
        >
          <Text variant="caption" color="textMuted" maxScale={MAX_SCALE}>
            {label}
          </Text>
          <Text
            variant={isOpen ? 'body' : 'strong'}
            color={isOpen ? 'textMuted' : 'text'}
            maxScale={MAX_SCALE}
            numberOfLines={3}
          >
            {textOf(point)}
          </Text>
        </Touchable>
        {children ? <View style={styles.buttons}>{children}</View> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: space.sm },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  noLine: { opacity: 0 },
  badge: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  box: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: palette.fill,
  },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: target.riding,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  buttons: { flexDirection: 'row' },
}));
