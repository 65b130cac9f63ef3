import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PdfViewer } from '../../../components/pdf/PdfViewer';
import { Screen } from '../../../components/Screen';
import { useFileActions } from '../../../hooks/useFileActions';
import { useFileContentQuery } from '../../../hooks/useFileContentQuery';

/** Route parameters: `{ title, file: { fileKey, isKeptOffline } }`. */
export function PdfScreen({ route }) {
  const { title, file } = route.params;
  const insets = useSafeAreaInsets();
  const contentQuery = useFileContentQuery(file);
  const fileActions = useFileActions(file);

  return (
    <Screen title={title} exit="back" actions={contentQuery.isSuccess ? fileActions : []}>
      <PdfViewer
        key={file.fileKey}
        title={title}
        contentQuery={contentQuery}
        bottomInset={insets.bottom}
      />
    </Screen>
  );
}
