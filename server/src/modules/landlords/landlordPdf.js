import { readFileContent } from '../files/fileContent.js';
import { runFileTask } from '../files/fileWorker.js';
import { findLandlord } from './landlords.repository.js';

async function readLogo(dependencies, { logoFileKey }) {
  if (!logoFileKey) return null;
  return readFileContent(dependencies, { fileKey: logoFileKey, variant: 'thumbnail' });
}

/** Returns the `{ landlord, logo }` that `drawLetterhead` takes. */
export async function loadLetterhead(dependencies, { landlordId }) {
  const landlord = await findLandlord(dependencies.db, { landlordId });
  return { landlord, logo: await readLogo(dependencies, landlord) };
}

/** Runs the worker at `workerUrl` with `task` and the `logo` of `task.landlord`. */
export async function renderLandlordPdf(dependencies, workerUrl, task) {
  const { logoFileKey } = task.landlord;
  // A PDF is valid without its logo, so a receipt still opens during a file store outage.
  const logo = await readLogo(dependencies, { logoFileKey }).catch((error) => {
    dependencies.logger.warn({ err: error, logoFileKey }, 'PDF is rendered without its logo');
    return null;
  });
  return Buffer.from(await runFileTask(workerUrl, { ...task, logo }));
}
