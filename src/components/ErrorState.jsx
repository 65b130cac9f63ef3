import { CenteredContent } from './CenteredContent';
import { ErrorMessage } from './ErrorMessage';

export function ErrorState({ error, onRetry }) {
  return (
    <CenteredContent>
      <ErrorMessage error={error} onRetry={onRetry} />
    </CenteredContent>
  );
}
