import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '@core/model';
import { kindAt } from '@core/planning';
import { Button, IconButton, Wrap } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { PlacePicker } from './PlacePicker';
import { PointRow } from './PointRow';
import { roleOf, withStop } from '../services/points.utils';
import type { DraftPoint } from '../types';

const MOVES = [
  ['up', -1],
  ['down', 1],
] as const;

interface PointListProps {
  points: DraftPoint[];
  onChange: (points: DraftPoint[]) => void;
  near?: LatLon | null;
  /** On the road there is no start to choose. */
  hasStart: boolean;
  onLink?: (text: string) => void;
  /** A button beside the start. */
  children?: ReactNode;
}

export function PointList({
  points,
  onChange,
  near,
  hasStart,
  onLink,
  children,
}: PointListProps): ReactElement {
  const [picking, setPicking] = useState<number | 'newStop' | null>(null);
  const [wantsOrdering, setOrdering] = useState(false);
  const skipped = hasStart ? 0 : 1;
  const roles = points.map((_, index) =>
    roleOf(kindAt(index + skipped, points.length + skipped), index + skipped),
  );
  const pins = points.flatMap((point, index) =>
    point.type === 'place' ? { ...point.place, ...roles[index], id: String(index) } : [],
  );
  const replacing = (changes: Record<number, DraftPoint>): DraftPoint[] =>
    points.map((point, index) => changes[index] ?? point);

  const hasStops = roles.some(({ kind }) => kind === 'stop');
  const isOrdering = wantsOrdering && hasStops;

  function buttonsFor(index: number): ReactNode {
    const { kind, label } = roles[index];
    if (kind !== 'stop') return kind === 'start' && points.length > 1 ? children : null;
    if (!isOrdering) {
      const remove = (): void => onChange(points.filter((_, other) => other !== index));
      return (
        <IconButton icon="close" color="textMuted" label={t('planner.remove', { label })} onPress={remove} />
      );
    }
    return MOVES.map(([direction, step]) => (
      <IconButton
        key={direction}
        icon={`arrow-${direction}`}
        color="accent"
        label={t(`planner.move.${direction}`, { label })}
        isDisabled={(roles[index + step]?.kind ?? 'start') === 'start'}
        onPress={() => onChange(replacing({ [index]: points[index + step], [index + step]: points[index] }))}
      />
    ));
  }

  return (
    <View>
      {points.map((point, index) => (
        <PointRow
          key={index}
          point={point}
          pointRole={roles[index]}
          isFirst={index === 0}
          isLast={index === points.length - 1}
          onPress={() => setPicking(index)}
        >
          {buttonsFor(index)}
        </PointRow>
      ))}
      {roles.at(-1)?.kind === 'destination' ? (
        <Wrap style={styles.actions}>
          <Button
            variant="text"
            icon="plus"
            label={t('planner.addStop')}
            onPress={() => setPicking('newStop')}
            style={styles.action}
          />
          {hasStops ? (
            <Button
              variant="text"
              label={t(isOrdering ? 'common.done' : 'planner.reorder')}
              onPress={() => setOrdering(!isOrdering)}
              style={styles.action}
            />
          ) : null}
        </Wrap>
      ) : null}
      {picking === null ? null : (
        <PlacePicker
          pointRole={picking === 'newStop' ? roleOf('stop', points.length - 1 + skipped) : roles[picking]}
          point={picking === 'newStop' ? undefined : points[picking]}
          otherPins={pins.filter(({ id }) => id !== String(picking))}
          near={near}
          offersHere={hasStart}
          onLink={onLink}
          onPick={(point) =>
            onChange(picking === 'newStop' ? withStop(points, point) : replacing({ [picking]: point }))
          }
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between', rowGap: 0 },
  action: { flexShrink: 1, gap: space.lg, paddingHorizontal: space.xs },
});
