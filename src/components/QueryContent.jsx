import { isNotAvailableError } from '../services/apiError';
import { ErrorState } from './ErrorState';

/** Cached data outlives a failed refetch, unless the server has withdrawn access to it. */
export function hasVisibleData(query) {
  return query.data !== undefined && !isNotAvailableError(query.error);
}

/** Renders `children(data)`, else the error state, else `skeleton`. */
export function QueryContent({ query, skeleton, children }) {
  if (hasVisibleData(query)) return children(query.data);
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
