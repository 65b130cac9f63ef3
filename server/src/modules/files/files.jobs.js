import { deleteFileContents } from './fileContent.js';
import { deleteUnattachedFiles } from './fileDeletion.js';

export const fileJobs = [
  { name: 'delete_file_contents', run: deleteFileContents },
  { name: 'delete_unattached_files', schedule: '30 * * * *', run: deleteUnattachedFiles },
];
