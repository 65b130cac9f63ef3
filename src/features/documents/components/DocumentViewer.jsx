import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AsOfTag } from '../../../components/AsOfTag';
import { Button } from '../../../components/Button';
import { PdfViewer } from '../../../components/pdf/PdfViewer';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useFileActions } from '../../../hooks/useFileActions';
import { useFileContentQuery } from '../../../hooks/useFileContentQuery';
import { getDocumentFile } from '../documentFile';
import { getDocumentTitle } from '../documentTitle';
import { useDocumentAction } from '../hooks/useDocumentAction';
import { DocumentStatusBanner } from './DocumentStatusBanner';

export function DocumentViewer({ documentQuery }) {
  const { t } = useTranslation('documents');
  const insets = useSafeAreaInsets();
  const document = documentQuery.data;
  const title = getDocumentTitle(document, t);
  const file = getDocumentFile(document);
  const contentQuery = useFileContentQuery(file);
  const fileActions = useFileActions(file);
  const action = useDocumentAction(document);

  return (
    <Screen title={title} exit="back" actions={contentQuery.isSuccess ? fileActions : []}>
      <DocumentStatusBanner document={document} />
      <AsOfTag query={documentQuery} style={styles.asOfTag} />
      <PdfViewer
        key={file.fileKey}
        title={title}
        contentQuery={contentQuery}
        bottomInset={action ? 0 : insets.bottom}
      />
      {action && (
        <ScreenFooter>
          <Button {...action} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  asOfTag: { marginVertical: 8 },
});
