import { readFileContent } from '../files/fileContent.js';
import { runFileTask } from '../files/fileWorker.js';

/** A PDF is valid without its logo, so a receipt still opens during a file store outage. */
async function readLogo(dependencies, { logoFileKey }) {
  if (!logoFileKey) return null;
  try {
    return await readFileContent(dependencies, { fileKey: logoFileKey, variant: 'thumbnail' });
  } catch (error) {
    dependencies.logger.warn({ err: error, logoFileKey }, 'PDF is rendered without its logo');
    return null;
  }
}

/** Runs the worker at `workerUrl` with `task` and the `logo` of `task.landlord`. */
export async function renderLandlordPdf(dependencies, workerUrl, task) {
  const logo = await readLogo(dependencies, task.landlord);
  return Buffer.from(await runFileTask(workerUrl, { ...task, logo }));
}
