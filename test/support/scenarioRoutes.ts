import { at } from './plane';
import { LINE, planned, track } from './scenario';

export const rounded = (targets) => targets.map((target) => target.map((metres) => Math.round(metres) + 0));
export const waypoints = ['A & B', 'Café', '007'].map((name, order) => ({
  ...at(0, 2000 + 500 * order),
  name,
}));
export const tour = track('0,0 0,5000 1000,5000 1000,0', { waypoints, profile: 'gravel' });
export const withStops = planned(
  LINE,
  [],
  [
    [3000, 70],
    [6000, 0],
    [9000, 0],
  ],
);
export const cafe = { ...at(7500, 200), label: 'Café' };
