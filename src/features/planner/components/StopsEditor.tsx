import type { ReactElement } from 'react';

import type { LatLon, RoutePoint } from '@core/model';
import { kindAt } from '@core/planning';

import { PointList } from './PointList';
import { placePoint } from '../services/points.utils';
import type { DraftPoint } from '../types';

interface StopsEditorProps {
  /** The stops, then the destination. */
  points: RoutePoint[];
  onChange: (points: RoutePoint[]) => void;
  near?: LatLon | null;
}

export function StopsEditor({ points, onChange, near }: StopsEditorProps): ReactElement {
  const handleChange = (edited: DraftPoint[]): void =>
    onChange(
      edited.flatMap((point, index) =>
        point.type === 'place' ? { ...point.place, kind: kindAt(index + 1, edited.length + 1) } : [],
      ),
    );
  return <PointList points={points.map(placePoint)} onChange={handleChange} near={near} hasStart={false} />;
}
