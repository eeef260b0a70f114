import { lineOf, nearestOnLine } from '@core/geometry';
import { finish } from '@core/job';
import { DEFAULT_SETTINGS } from '@core/model';
import { assembleRoute } from '@core/route';
import { stopsAlong } from '@core/turns';
import { createRideRunner } from '@features/ride/services/rideRunner';
import { newStamp } from '@shared/utils';
import { seededRandom, withNoise } from '@tools/measure/noise';

import { at, through } from './plane';

const corners = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

export const LINE = '0,0 20000,0';
export const SQUARE = '0,0 2000,0 2000,2000 0,2000 0,8';
export const SPUR = '0,0 3000,0 0,0';
export const HAIRPINS = '0,0 200,0 200,20 0,20 0,40 200,40 200,60 0,60 0,80 200,80 200,100 0,100';
export const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);

export const eastNorth = ({ lat, lon }) => [(lon - 8) / (at(1, 0).lon - 8), (lat - 47) / (at(0, 1).lat - 47)];

/** A GPX route through corners written as 'east,north[,height] …', with cues from its shape. */
export const track = (text, { stepM = 50, ...draft } = {}) =>
  finish(
    assembleRoute({
      ...newStamp(),
      name: 'Test',
      source: 'gpx',
      profile: 'trekking',
      points: through(corners(text), stepM),
      ...draft,
    }),
  );

/** A planned route, with a router's turns as `[distance, type, more?]` and stops as `[east, north]`. */
export function planned(text, turns = [], stops = []) {
  const { points } = track(text);
  const line = lineOf({ points, gaps: [] });
  const vias = [
    { ...points[0], kind: 'start', label: '' },
    ...stops.map((stop, order) => ({ ...at(...stop), kind: 'stop', label: `Stop ${order + 1}` })),
    { ...points.at(-1), kind: 'destination', label: 'End' },
  ];
  const instructions = turns.map(([distanceFromStartM, type, more]) => ({
    index: line.alongM.findIndex((alongM) => alongM >= distanceFromStartM - 1),
    type,
    side: type === 'left' || type === 'right' ? type : null,
    street: '',
    distanceFromStartM,
    ...more,
  }));
  return track(text, {
    source: 'planned',
    points,
    vias,
    instructions: [...instructions, ...stopsAlong(line, vias)],
  });
}

/** A router's answer: straight lines through the points, or through `line`, without turns. */
export function answer(vias, line = vias) {
  const points = line.map(({ lat, lon }) => ({ lat, lon }));
  const instructions = stopsAlong(lineOf({ points, gaps: [] }), vias);
  return track('0,0', { source: 'planned', points, vias, instructions });
}

export const whereOn = (route, position) => nearestOnLine(lineOf(route), position).alongM;

export const expectNear = (value, wanted, tolerance) =>
  Math.abs(value - wanted) <= tolerance || expect(value).toBe(`${wanted} ± ${tolerance}`);

const settle = () => new Promise(setImmediate);

/** A runner with a scripted router and a rider to move about. Every fix and all that follows it is logged. */
export function scenario(route, options = {}) {
  const {
    noiseM = 0,
    seed = 1,
    isBare = false,
    settings,
    router = (points) => answer(points),
    resume,
    deps,
  } = options;
  const random = seededRandom(seed);
  let view;
  const ride = {
    isOnline: options.isOnline ?? true,
    t: options.t ?? 0,
    position: [0, 0],
    riddenM: 0,
    log: [],
    events: [],
    said: [],
    buzzes: [],
    requests: [],
    of: (type) => ride.events.filter((event) => event.type === type),
    get view() {
      return ride.runner.view();
    },

    fix(east, north, more = {}) {
      ride.position = [east, north];
      const { t, speedMps, courseDeg, accuracyM, ...rest } = {
        t: ++ride.t,
        speedMps: 5,
        accuracyM: 5,
        ...more,
      };
      const fix = { t, ...at(east, north), ...rest, ...(!isBare && { speedMps, courseDeg, accuracyM }) };
      return noiseM ? withNoise(fix, noiseM, random) : fix;
    },

    async feed(...fixes) {
      const asked = ride.requests.length;
      void ride.runner.feed(fixes);
      ride.log.push(Object.assign(view, { riddenM: ride.riddenM }));
      for (const figure of [view.progressM, view.leftM, view.leftS, view.speedMps, view.distanceM]) {
        if (!(figure >= 0 && figure < Infinity)) throw new Error(`A figure is ${figure}`);
      }
      if (ride.of('arrive').length > 1) throw new Error('Arrived twice');
      if (ride.requests.length > asked) await settle();
    },

    /** Rides through corners, from the first; or from where the rider is, if the text starts with "to". */
    async go(text, { speedMps = 5, seconds = 1, change = () => ({}), until } = {}) {
      const isOn = text.startsWith('to ');
      const path = isOn ? [ride.position, ...corners(text.slice(3))] : corners(text);
      const stepM = speedMps * seconds;
      let intoM = isOn ? stepM : 0;
      for (let leg = 1; leg < path.length; leg++) {
        const [[x, y], [toX, toY]] = [path[leg - 1], path[leg]];
        const lengthM = Math.hypot(toX - x, toY - y);
        const courseDeg = ((Math.atan2(toX - x, toY - y) * 180) / Math.PI + 360) % 360;
        for (; intoM <= lengthM + 1e-6; intoM += stepM) {
          if (isOn || leg > 1 || intoM > 0) ride.riddenM += stepM;
          ride.t += seconds - 1;
          const [east, north] = [x + ((toX - x) * intoM) / lengthM, y + ((toY - y) * intoM) / lengthM];
          await ride.feed(ride.fix(east, north, { speedMps, courseDeg, ...change(east, north) }));
          if (until?.()) return;
        }
        intoM -= lengthM;
      }
    },

    async stand(seconds, jitterM = 0) {
      for (let second = 0; second < seconds; second++) {
        await ride.feed(withNoise(ride.fix(...ride.position, { speedMps: 0.3 * random() }), jitterM, random));
      }
    },
    settle,
  };

  const now = () => ({ t: ride.t, riddenM: ride.riddenM, position: ride.position });
  async function request(points, profile, _, { signal, headingDeg }) {
    if (ride.requests.some((earlier) => earlier.isOpen && !earlier.signal.aborted)) {
      throw new Error('Two requests at once');
    }
    const entry = {
      ...now(),
      points,
      targets: points.slice(1).map(eastNorth),
      profile,
      headingDeg,
      signal,
      isOpen: true,
    };
    ride.requests.push(entry);
    try {
      return [await router(points, entry)];
    } finally {
      entry.isOpen = false;
    }
  }
  ride.runner = createRideRunner(
    {
      router: { route: request },
      voice: { say: (text, isUrgent) => ride.said.push({ ...now(), text, isUrgent }), silence: () => {} },
      haptics: { buzz: (kind) => ride.buzzes.push(kind) },
      settings: () => ({ ...DEFAULT_SETTINGS, ...settings }),
      isOnline: () => ride.isOnline,
      stamp: newStamp,
      onChange(latest, { events }) {
        view = latest;
        ride.events.push(...events.map((event) => ({ ...event, ...now() })));
      },
      ...deps,
    },
    { route, resume },
  );
  return ride;
}

export const worstErrorM = (log) =>
  Math.max(...log.map(({ progressM, riddenM }) => Math.abs(progressM - riddenM)));
export const alarms = (ride) => [...ride.of('offRoute'), ...ride.of('wrongWay')];
