import { getVisibleData } from '../services/queryCache';
import { ErrorState } from './ErrorState';

/** Renders `children(data)`, else the error, else `skeleton`. */
export function QueryContent({ query, skeleton, ErrorComponent = ErrorState, children }) {
  const data = getVisibleData(query);

  if (data !== undefined) return children(data);
  if (query.isError) return <ErrorComponent error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
