import { StyleSheet, View } from 'react-native';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { ScrollContent } from '../../../components/ScrollContent';
import { SCREEN_PADDING } from '../../../styles/metrics';
import { ThreadSkeleton } from './ThreadSkeleton';

/** Keeps `header` and `footer` readable while the messages of `query` load, and when they cannot. */
export function ThreadPlaceholder({ query, header, footer }) {
  return (
    <ScrollContent>
      {header}
      {query.isError ? (
        <View style={styles.error}>
          <ErrorMessage error={query.error} onRetry={query.refetch} />
        </View>
      ) : (
        <ThreadSkeleton isInline />
      )}
      {footer}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  error: { padding: SCREEN_PADDING },
});
