import type { Module } from '../../module';
import { deleteFileJob, sweepFilesJob } from './deletion';

export { deleteFileJob } from './deletion';
export { keepFiles, storeForNow, withStoredFiles } from './storing';

export const filesModule: Module = { name: 'files', jobs: [deleteFileJob, sweepFilesJob] };
