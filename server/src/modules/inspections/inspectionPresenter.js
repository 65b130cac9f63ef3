import { presentDocumentFiles } from '../documents/documentFiles.js';
import { applyRemovalToInspection } from '../documents/signingAtRemoval.js';
import { presentFile } from '../files/signedUrls.js';
import { compareInspections } from './inspectionComparison.js';

/** Adds signed URLs to the photos of the rooms and of the addenda. */
function presentPhotos(dependencies, { photosByKey, ...row }) {
  const rooms = row.rooms.map((room) => ({
    ...room,
    photos: room.photoKeys.map((fileKey) => presentFile(dependencies, photosByKey[fileKey])),
  }));
  const addenda = row.addenda.map((addendum) => ({
    ...addendum,
    photos: addendum.photos.map((photo) => presentFile(dependencies, photo)),
  }));
  return { ...row, rooms, addenda };
}

export function presentInspection(dependencies, { moveIn, ...row }) {
  const visibleRow = applyRemovalToInspection(row);
  const inspection = presentPhotos(dependencies, presentDocumentFiles(dependencies, visibleRow));
  const comparison = moveIn && compareInspections(presentPhotos(dependencies, moveIn), inspection);
  return { ...inspection, comparison };
}
