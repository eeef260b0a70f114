import { readFileSync } from 'node:fs';

import { distanceBetween, lineOf } from '@core/geometry';
import { finish } from '@core/job';
import { describeWithShared, readSharedJson, sharedPath } from '@test/support/sharedData';

import { readGpx, readGpxFixes } from '.';

describeWithShared('real GPX files', () => {
  const corpus = Object.entries(readSharedJson('gpx/expected.json'));
  const bytesOf = (file) => readFileSync(sharedPath(`gpx/${file}`));

  test.each(corpus.filter(([, { uses }]) => uses))('%s gives its values', (file, expected) => {
    const content = finish(readGpx(bytesOf(file)));
    const { points = expected.validPoints, lengthM = expected.lengthM } =
      expected.withGarminShapePoints ?? {};
    const ends = [content.points[0], content.points.at(-1)].map(({ lat, lon }) => [lat, lon]);

    expect(content).toMatchObject({ validPoints: points, droppedPoints: 0, isCutOff: false });
    expect(content.name).toBe(expected.name ?? content.title);
    expect(ends).toEqual([expected.first, expected.last]);
    expect(content.points.filter(({ ele }) => ele !== undefined)).toHaveLength(expected.pointsWithElevation);
    expect(content.waypoints.map(({ name }) => name)).toEqual(
      expected.misplacedWaypointNames ?? expected.waypointNames,
    );
    const gapsM = content.gaps.map((gap) => distanceBetween(content.points[gap - 1], content.points[gap]));
    expect(Math.max(0, ...gapsM)).toBeCloseTo(expected.largestGapM > 200 ? expected.largestGapM : 0, 0);
    const withAllGapsM = gapsM.reduce((sum, gapM) => sum + gapM, lineOf(content).lengthM);
    expect(Math.abs(withAllGapsM - lengthM - expected.gapSumM)).toBeLessThan(0.2 + lengthM * 1e-5);
  });

  test.each(corpus.filter(([, { uses }]) => !uses))('%s has no usable track', (file) => {
    expect(() => finish(readGpx(bytesOf(file)))).toThrow('gpx.onlyWaypoints');
  });

  test.each(corpus.filter(([, { ride }]) => ride))('%s gives its fixes', (file, expected) => {
    expect(finish(readGpxFixes(bytesOf(file)))).toHaveLength(expected.pointsWithTime);
  });
});
