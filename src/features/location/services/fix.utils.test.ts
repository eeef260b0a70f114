import { fixFrom } from './fix.utils';

const known = {
  latitude: 47,
  longitude: 9,
  accuracy: 4,
  altitude: 500,
  altitudeAccuracy: 3,
  heading: 90,
  speed: 6,
};
const bare = { t: 1.5, lat: 47, lon: 9, accuracyM: 4 };

describe('fixFrom', () => {
  it.each(['ios', 'android', 'web'])('keeps what %s measured', (system) => {
    expect(fixFrom(known, 1500, system)).toEqual({ ...bare, speedMps: 6, courseDeg: 90, altitudeM: 500 });
  });

  it.each([
    ['ios', { speed: -1, heading: -1, altitude: 0, altitudeAccuracy: -1 }],
    ['android', { speed: 0, heading: 0, altitude: 0, altitudeAccuracy: 0 }],
    ['web', { speed: null, heading: NaN, altitude: null, altitudeAccuracy: null }],
  ])('leaves out what %s marks as unknown', (system, unknown) => {
    expect(fixFrom({ ...known, ...unknown }, 1500, system)).toEqual(bare);
  });

  it('keeps due north and heights below the sea where they are measurements', () => {
    expect(fixFrom({ ...known, heading: 0, altitude: -4 }, 0, 'ios')).toMatchObject({
      courseDeg: 0,
      altitudeM: -4,
    });
  });

  it('gives a rider who stands no course', () => {
    expect(fixFrom({ ...known, speed: 0 }, 1500, 'ios')).toEqual({ ...bare, speedMps: 0, altitudeM: 500 });
  });

  it('drops a fix that iOS marks as invalid', () => {
    expect(fixFrom({ ...known, accuracy: -1 }, 0, 'ios')).toBeNull();
  });
});
