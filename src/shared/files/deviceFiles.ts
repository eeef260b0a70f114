import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Job } from '@core/job';

import { type DeviceFiles, GPX_MIME_TYPE } from './files.types';
import { runInSlices } from '../utils';

const PIECES_PER_WRITE = 16;

function* writeTo(file: File, pieces: string[]): Job<void> {
  for (let from = 0; from < pieces.length; from += PIECES_PER_WRITE) {
    file.write(pieces.slice(from, from + PIECES_PER_WRITE).join(''), { append: from > 0 });
    yield;
  }
}

/** iOS names the same folder with and without this prefix. */
const pathOf = ({ uri }: File | Directory): string => uri.replace('file:///private/', 'file:///');

/** The picker copies into the cache, and iOS puts what other apps hand over into an inbox. */
const isOurCopy = (file: File): boolean =>
  [new Directory(Paths.cache, 'DocumentPicker'), new Directory(Paths.document, 'Inbox')].some((folder) =>
    pathOf(file).startsWith(pathOf(folder)),
  );

export const deviceFiles: DeviceFiles = {
  async open(uri) {
    const file = new File(uri);
    return {
      // The end of a content URI is mostly a number.
      name: uri.startsWith('content:') && !/\.gpx/i.test(file.name) ? '' : file.name,
      size: file.size ?? 0,
      read: () => file.bytes(),
      release() {
        try {
          if (isOurCopy(file)) file.delete();
        } catch {
          // A copy that stays only takes up space.
        }
      },
    };
  },

  async shareGpx(fileName, pieces) {
    // The receiving app may read long after the sheet has closed, so an export stays until the next one.
    const folder = new Directory(Paths.cache, 'export');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, fileName);
    await runInSlices(writeTo(file, pieces));
    await shareAsync(file.uri, { mimeType: GPX_MIME_TYPE, UTI: 'com.topografix.gpx' });
  },
};
