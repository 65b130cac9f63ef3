import { sortBy } from 'es-toolkit/array';
import { DOCUMENT_TYPE_ICONS } from './documentStatus';

const GROUP_NAMES = ['needsAction', ...Object.keys(DOCUMENT_TYPE_ICONS)];

export function getGroupName(document) {
  return document.needsAction ? 'needsAction' : document.type;
}

/** The sort is stable, so each group keeps the server's order, newest first. */
export function sortByGroup(documents) {
  return sortBy(documents, [(document) => GROUP_NAMES.indexOf(getGroupName(document))]);
}
