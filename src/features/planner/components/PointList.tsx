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

interface PointListProps {
  points: DraftPoint[];
  onChange: (points: DraftPoint[]) => void;
  near?: LatLon | null;
  /** On the road there is no start to choose, and targets are larger. */
  hasStart: boolean;
  isLarge?: boolean;
  onLink?: (text: string) => void;
  /** Beside "Add stop". */
  children?: ReactNode;
}

export function PointList({
  points,
  onChange,
  near,
  hasStart,
  isLarge,
  onLink,
  children,
}: PointListProps): ReactElement {
  const [picking, setPicking] = useState<number | 'newStop' | null>(null);
  const skipped = hasStart ? 0 : 1;
  const roles = points.map((_, index) =>
    roleOf(kindAt(index + skipped, points.length + skipped), index + skipped),
  );
  const pins = points.flatMap((point, index) =>
    point.type === 'place' ? { ...point.place, ...roles[index], id: String(index) } : [],
  );
  const replacing = (changes: Record<number, DraftPoint>): DraftPoint[] =>
    points.map((point, index) => changes[index] ?? point);

  function stopButtons(index: number): ReactElement {
    const { label } = roles[index];
    const moveButton = (direction: 'up' | 'down', to: number): ReactElement | null =>
      roles[to] && roles[to].kind !== 'start' ? (
        <IconButton
          icon={`arrow-${direction}`}
          label={t(`planner.move.${direction}`, { label })}
          isLarge={isLarge}
          onPress={() => onChange(replacing({ [index]: points[to], [to]: points[index] }))}
        />
      ) : null;
    return (
      <>
        {moveButton('up', index - 1)}
        {moveButton('down', index + 1)}
        <IconButton
          icon="close"
          label={t('planner.remove', { label })}
          isLarge={isLarge}
          onPress={() => onChange(points.filter((_, other) => other !== index))}
        />
      </>
    );
  }

  return (
    <View style={styles.list}>
      {points.map((point, index) => (
        <PointRow key={index} point={point} pointRole={roles[index]} onPress={() => setPicking(index)}>
          {roles[index].kind === 'stop' ? stopButtons(index) : null}
        </PointRow>
      ))}
      {roles.at(-1)?.kind === 'destination' ? (
        <Wrap style={styles.actions}>
          <Button
            variant="text"
            icon="plus"
            label={t('planner.addStop')}
            isLarge={isLarge}
            onPress={() => setPicking('newStop')}
          />
          {children}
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
  list: { gap: space.sm },
  actions: { justifyContent: 'space-between' },
});
