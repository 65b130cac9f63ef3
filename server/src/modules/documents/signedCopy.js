import { getTranslator } from '../../locales/index.js';
import { PDF_CONTENT_TYPE } from '../files/contentTypes.js';
import { readFileContent } from '../files/fileContent.js';
import { findFileDigest } from '../files/files.repository.js';
import { runFileTask } from '../files/fileWorker.js';
import { assemblePdf } from '../files/pdfAssembly.js';
import { loadLetterhead } from '../landlords/landlordPdf.js';
import { storeGeneratedPdf } from './documentFiles.js';
import { readPrintableSignature } from './signatureImage.js';

const CERTIFICATE_WORKER_URL = new URL('./certificatePdf.worker.js', import.meta.url);

/** Stores the document's pages followed by the certificate, and returns the new file's key. */
export async function storeSignedCopy(dependencies, { document, signatures }) {
  const { landlordId, fileKey, title } = document;
  const letterhead = await loadLetterhead(dependencies, { landlordId });
  const certificate = await runFileTask(CERTIFICATE_WORKER_URL, {
    letterhead,
    document: { ...document, ...(await findFileDigest(dependencies.db, { fileKey })) },
    signatures: await Promise.all(
      signatures.map(async (signature) => ({
        ...signature,
        image: await readPrintableSignature(dependencies, signature),
      })),
    ),
  });

  const signedCopy = await assemblePdf({
    original: await readFileContent(dependencies, { fileKey }),
    files: [{ contentType: PDF_CONTENT_TYPE, content: certificate }],
  });
  const t = getTranslator(letterhead.landlord.locale, 'documents');
  return storeGeneratedPdf(dependencies, {
    ...signedCopy,
    uploader: { landlordId },
    title: `${title} (${t('signedCopySuffix')})`,
  });
}
