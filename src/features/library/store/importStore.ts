import { create } from 'zustand';

import { checkGpxSize, type GpxImport, routeFromGpx } from '@core/gpx';
import { Problem, type Route } from '@core/model';
import { usePreferences } from '@features/preferences';
import { showToast } from '@shared/components';
import { type IncomingFile, openFile, pickFile } from '@shared/files';
import { t } from '@shared/i18n';
import { newStamp, runInSlices } from '@shared/utils';

import { showRoute } from '../services/library.service';

export type ImportStep =
  | { kind: 'reading'; fileName: string; percent: number }
  | { kind: 'failed'; fileName: string; error: unknown }
  | { kind: 'cutOff'; fileName: string; found: GpxImport };

/** A smaller file is read before a dialog could be seen. */
const SHOW_PROGRESS_FROM_BYTES = 200_000;

export const useImport = create<{ step: ImportStep | null }>(() => ({ step: null }));

let running: AbortController | undefined;
let isPicking = false;

/** Cancels the import, or closes its message. */
export function endImport(): void {
  running?.abort();
  useImport.setState({ step: null });
}

export function acceptImport({ route, droppedPoints }: GpxImport): void {
  endImport();
  showRoute(route);
  if (droppedPoints > 0) showToast(t('library.import.dropped', { count: droppedPoints }));
}

async function read(file: IncomingFile, signal: AbortSignal): Promise<GpxImport> {
  checkGpxSize(file.size);
  const showProgress = (share: number): void => {
    if (file.size < SHOW_PROGRESS_FROM_BYTES || signal.aborted) return;
    const { step } = useImport.getState();
    const percent = Math.floor(100 * share);
    if (step?.kind !== 'reading' || step.percent < percent) {
      useImport.setState({ step: { kind: 'reading', fileName: file.name, percent } });
    }
  };
  showProgress(0);

  const stem = file.name.replace(/(\.(gpx|xml|txt))+$/i, '');
  const options = {
    fallbackName: stem || t('library.import.untitled'),
    profile: usePreferences.getState().defaultProfile,
  };
  const job = routeFromGpx(await file.read(), newStamp(), options);
  const found = await runInSlices(job, { signal, onProgress: showProgress });
  if (found.route.distanceM === 0) throw new Problem('gpx.noLength');
  // The first track's name is that of one stage, not of the tour.
  const tourName = found.route.stages.length > 0 && (found.title || stem);
  const route: Route = tourName ? { ...found.route, name: tourName } : found.route;
  return { ...found, route };
}

async function importFile(getFile: () => Promise<IncomingFile | null>): Promise<void> {
  endImport();
  running = new AbortController();
  const { signal } = running;
  let file: IncomingFile | null = null;
  try {
    file = await getFile();
    const found = file && (await read(file, signal));
    if (!found || signal.aborted) return;
    if (found.isCutOff) useImport.setState({ step: { kind: 'cutOff', fileName: file?.name ?? '', found } });
    else acceptImport(found);
  } catch (error) {
    if (!signal.aborted) useImport.setState({ step: { kind: 'failed', fileName: file?.name ?? '', error } });
  } finally {
    file?.release();
  }
}

/** Ends on Route Ready, or with a message. */
export async function importFromPicker(): Promise<void> {
  // A phone refuses a second picker, and a double tap would ask for one.
  if (isPicking) return;
  isPicking = true;
  await importFile(() => pickFile().finally(() => (isPicking = false)));
}

/** For "Open with". Ends on Route Ready, or with a message. */
export const importIncomingFile = (uri: string): Promise<void> => importFile(() => openFile(uri));
