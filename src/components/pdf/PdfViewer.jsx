import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { ErrorState } from '../ErrorState';
import { QueryContent } from '../QueryContent';
import { PdfControls } from './PdfControls';
import { PdfSkeleton } from './PdfSkeleton';
import { usePdfBridge } from './usePdfBridge';

function PdfPages({ base64, title, hasControls = true, bottomInset = 0, onLoad }) {
  const { PdfWebView } = useServices();
  const { colors } = useTheme();
  const { webViewProps, position, hasFailed, retry, zoom } = usePdfBridge({
    base64,
    backgroundColor: colors.track,
    onLoad,
  });
  if (hasFailed) return <ErrorState onRetry={retry} />;

  return (
    <View style={styles.viewer}>
      <PdfWebView title={title} {...webViewProps} />
      {!position && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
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
export function PdfViewer({ contentQuery, ...pagesProps }) {
  return (
    <QueryContent query={contentQuery} skeleton={<PdfSkeleton />}>
      {(base64) => <PdfPages base64={base64} {...pagesProps} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
