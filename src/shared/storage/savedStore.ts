import { create, type StoreApi, type UseBoundStore } from 'zustand';

import { keyValue } from './keyValue';
import { type RecordFormat, rideFormat, routeFormat } from './recordFormats';
import { createRecordsIn, type Listing, type Records } from './records.repository';

/** `summaries` are newest first, and complete once `status` is 'ready'. */
export interface SavedState<Summary> extends Listing<Summary> {
  status: 'loading' | 'ready' | 'failed';
  error?: unknown;
  /** Reads the list. Saving, amending and removing keep it current from then on. */
  refresh(): Promise<void>;
}

export const createRecords = <Item extends Summary, Summary extends { id: string }>(
  shelf: string,
  format: RecordFormat<Item, Summary>,
): Records<Item, Summary> => createRecordsIn(keyValue, shelf, format);

/** Records whose every change shows in a store. */
function watched<Item, Summary extends { id: string }>(
  records: Records<Item, Summary>,
  dateOf: (summary: Summary) => string,
): [Records<Item, Summary>, UseBoundStore<StoreApi<SavedState<Summary>>>] {
  const newestFirst = (summaries: Summary[]): Summary[] =>
    [...summaries].sort((a, b) => Number(dateOf(a) < dateOf(b)) - Number(dateOf(a) > dateOf(b)));

  const useSaved = create<SavedState<Summary>>(() => ({
    summaries: [],
    unreadableIds: [],
    status: 'loading',
    refresh: (): Promise<void> =>
      list().then(
        () => undefined,
        (error: unknown): void => useSaved.setState({ status: 'failed', error }),
      ),
  }));

  async function list(): Promise<Listing<Summary>> {
    const { summaries, unreadableIds } = await records.list();
    const listing = { summaries: newestFirst(summaries), unreadableIds };
    useSaved.setState({ ...listing, status: 'ready', error: undefined });
    return listing;
  }

  function replace(id: string, replacements: Summary[]): void {
    useSaved.setState(({ summaries, unreadableIds }) => ({
      summaries: newestFirst([...replacements, ...summaries.filter((summary) => summary.id !== id)]),
      unreadableIds: unreadableIds.filter((unreadable) => unreadable !== id),
    }));
  }

  function show(summary: Summary): Summary {
    replace(summary.id, [summary]);
    return summary;
  }

  return [
    {
      list,
      open: records.open,
      save: (item) => records.save(item).then(show),
      revise: (id, revised) => records.revise(id, revised).then((summary) => summary && show(summary)),
      amend: (id, change) => records.amend(id, change).then(show),
      remove: (id) => records.remove(id).then(() => replace(id, [])),
    },
    useSaved,
  ];
}

export const [savedRoutes, useSavedRoutes] = watched(
  createRecords('routes', routeFormat),
  (route) => route.createdAt,
);

export const [savedRides, useSavedRides] = watched(
  createRecords('rides', rideFormat),
  (ride) => ride.startedAt,
);
