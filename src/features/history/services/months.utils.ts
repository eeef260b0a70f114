import type { RideSummary } from '@core/model';

/** A heading with the totals of a month's real rides. */
export interface Month {
  id: string;
  startedAt: string;
  rideCount: number;
  distanceM: number;
}

export const isMonth = (row: Month | RideSummary): row is Month => 'rideCount' in row;

/** Puts a heading before the rides of each month, in the device's time zone. They come sorted by date. */
export function withMonths(rides: RideSummary[]): (Month | RideSummary)[] {
  const rows: (Month | RideSummary)[] = [];
  let month: Month | undefined;
  for (const ride of rides) {
    const date = new Date(ride.startedAt);
    const id = `${date.getFullYear()}-${date.getMonth()}`;
    if (month?.id !== id) {
      month = { id, startedAt: ride.startedAt, rideCount: 0, distanceM: 0 };
      rows.push(month);
    }
    rows.push(ride);
    if (ride.isSimulated) continue;
    month.rideCount++;
    month.distanceM += ride.distanceM;
  }
  return rows;
}
