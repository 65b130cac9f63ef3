import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { ErrorState } from '../ErrorState';
import { PdfControls } from './PdfControls';
import { PdfSkeleton } from './PdfSkeleton';
import { usePdfBridge } from './usePdfBridge';

function PdfPages({ base64, title, hasControls = true, bottomInset = 0, ErrorComponent, onLoad }) {
  const { PdfWebView } = useServices();
  const { colors } = useTheme();
  const { webViewProps, position, failure, retry, zoom } = usePdfBridge({
    base64,
    backgroundColor: colors.track,
    onLoad,
  });
  if (failure) return <ErrorComponent error={failure} onRetry={retry} />;

  return (
    <View style={styles.viewer}>
      <PdfWebView title={title} {...webViewProps} />
      {!position && (
        <View style={StyleSheet.absoluteFill}>
          <PdfSkeleton />
        </View>
      )}
      {position && hasControls && (
        <PdfControls position={position} bottomInset={bottomInset} onZoom={zoom} />
      )}
    </View>
  );
}

/** Displays the PDF of a `useFileContentQuery` result. Give it a new `key` for another file. */
export function PdfViewer({ contentQuery, ErrorComponent = ErrorState, ...pagesProps }) {
  const { data: content, error, refetch } = contentQuery;
  if (error) return <ErrorComponent error={error} onRetry={refetch} />;
  if (!content) return <PdfSkeleton />;
  return <PdfPages base64={content.base64} ErrorComponent={ErrorComponent} {...pagesProps} />;
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
