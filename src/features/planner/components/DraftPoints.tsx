import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWhereabouts } from '@features/location';
import { Card, IconButton } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { PointList } from './PointList';
import { openRouteLink } from '../services/routeLink.service';
import { changeDraft, useDraft } from '../store/draftStore';
import type { DraftPoint } from '../types';

interface DraftPointsProps {
  /** Those of the draft that are in use: a round trip has only its start. */
  points: DraftPoint[];
}

export function DraftPoints({ points }: DraftPointsProps): ReactElement {
  const draft = useDraft();
  const fix = useWhereabouts((whereabouts) => whereabouts.fix);
  const [start] = points;
  return (
    <Card style={[styles.card, points.length > 1 && styles.withActions]}>
      <PointList
        points={points}
        hasStart
        near={start.type === 'place' ? start.place : fix}
        onLink={openRouteLink}
        onChange={(edited) =>
          changeDraft({ points: draft.isRoundTrip ? [...edited, ...draft.points.slice(1)] : edited })
        }
      >
        <IconButton
          icon="swap-vertical"
          color="accent"
          label={t('planner.swap')}
          onPress={() => changeDraft({ points: [...draft.points].reverse() })}
        />
      </PointList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  withActions: { paddingBottom: space.xs },
});
