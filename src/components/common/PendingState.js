import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Stands in for content that is still loading, or that failed with `error`. */
export function PendingState({ error, onRetry }) {
  return error ? <ErrorState onRetry={onRetry} /> : <LoadingState />;
}
