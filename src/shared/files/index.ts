export { openFile, pickFile, shareGpx } from './files.service';
export type { IncomingFile } from './files.types';
