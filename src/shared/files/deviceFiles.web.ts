import { type DeviceFiles, GPX_MIME_TYPE } from './files.types';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export const deviceFiles: DeviceFiles = {
  async open(uri) {
    if (!uri.startsWith('blob:')) throw new Error('A browser reads only the files that were picked in it');
    const blob = await (await fetch(uri)).blob();
    return {
      name: '',
      size: blob.size,
      read: async () => new Uint8Array(await blob.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  async shareGpx(fileName, pieces) {
    const href = URL.createObjectURL(new Blob(pieces, { type: GPX_MIME_TYPE }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  },
};
