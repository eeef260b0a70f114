const METRES_PER_DEG = (6_371_008.8 * Math.PI) / 180;

/** The point that lies so many metres east and north of 47° N, 8° E. */
export const at = (eastM, northM, ele?) => ({
  lat: 47 + northM / METRES_PER_DEG,
  lon: 8 + eastM / (METRES_PER_DEG * Math.cos((47 * Math.PI) / 180)),
  ...(ele === undefined ? {} : { ele }),
});

/** Points through `[east, north, height?]` corners, at most `stepM` apart. */
export function through(corners, stepM = Infinity) {
  const points = [at(...corners[0])];
  corners.slice(1).forEach((to, index) => {
    const from = corners[index];
    const steps = Math.max(1, Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / stepM));
    for (let step = 1; step <= steps; step++) {
      points.push(at(...to.map((value, axis) => from[axis] + ((value - from[axis]) * step) / steps)));
    }
  });
  return points;
}
