import { buildPreloadOptions } from '../../../services/queryCache';
import { useDocumentsQuery } from '../../documents/hooks/documentQueries';
import { useIncidentsQuery } from '../../incidents/hooks/incidentQueries';
import { usePreloadedInspections } from '../../inspections/hooks/inspectionQueries';

/** Caches the records that Home holds summaries of, so that its rows open offline. */
export function usePreloadedRecords({ openIncidents = [], pendingDocuments = [] } = {}) {
  useIncidentsQuery(buildPreloadOptions(openIncidents.length > 0));
  useDocumentsQuery(buildPreloadOptions(pendingDocuments.length > 0));
  usePreloadedInspections(pendingDocuments);
}
