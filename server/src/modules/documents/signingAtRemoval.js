import { isBefore } from 'date-fns/isBefore';
import { min as getEarliestDate } from 'date-fns/min';
import { partition, pick } from 'es-toolkit';

/** The signing fields of `record`, a document or an inspection, as they were at the removal. */
function getSigningAtRemoval(record, { userId, removedAt, wasSigned, unsignedStatus }) {
  if (wasSigned) return {};

  const [signatures, laterSignatures] = partition(record.signatures, ({ signedAt }) =>
    isBefore(signedAt, removedAt),
  );
  // A deleted signer has no userId, and is awaited by no one.
  const laterSigners = laterSignatures
    .filter((signature) => signature.userId)
    .map((signature) => pick(signature, ['userId', 'fullName']));
  const hasUserSigned = signatures.some((signature) => signature.userId === userId);
  return {
    status: hasUserSigned ? 'signed' : unsignedStatus,
    signatures,
    awaitedSigners: [...laterSigners, ...record.awaitedSigners],
    signedFileKey: null,
    signedFile: null,
  };
}

/** Hides what followed `removal`, the row's `buildRemovalJson` column. */
export function applyRemovalToDocument({ removal, ...document }) {
  if (!removal) return document;

  const unsignedStatus = document.status === 'signed' ? 'available' : document.status;
  return {
    ...document,
    ...getSigningAtRemoval(document, { ...removal, unsignedStatus }),
    signedAt: removal.wasSigned ? document.signedAt : null,
    updatedAt: getEarliestDate([document.updatedAt, removal.removedAt]),
  };
}

/** Hides what followed `removal`, the row's `buildRemovalJson` column. */
export function applyRemovalToInspection({ removal, ...inspection }) {
  if (!removal) return inspection;

  const signing = getSigningAtRemoval(inspection, { ...removal, unsignedStatus: 'to_sign' });
  return { ...inspection, ...signing, ...removal.dwelling };
}
