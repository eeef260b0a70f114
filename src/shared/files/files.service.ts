import { getDocumentAsync } from 'expo-document-picker';

import { gpxFileName } from '@core/gpx';
import type { Job } from '@core/job';
import { Problem } from '@core/model';

import { deviceFiles } from './deviceFiles';
import type { IncomingFile } from './files.types';
import { runInSlices } from '../utils';

const unreadable = (cause: unknown): never => {
  throw new Problem('gpx.unreadable', {}, { cause });
};

export async function openFile(uri: string): Promise<IncomingFile> {
  const file = await deviceFiles.open(uri).catch(unreadable);
  return { ...file, read: () => file.read().catch(unreadable) };
}

/** Null if the rider picks none. Any type is offered, because systems label GPX in many ways. */
export async function pickFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false }).catch(unreadable);
  return assets?.[0] ? { ...(await openFile(assets[0].uri)), name: assets[0].name } : null;
}

export async function shareGpx(name: string, writing: Job<string[]>): Promise<void> {
  await deviceFiles.shareGpx(gpxFileName(name), await runInSlices(writing));
}
