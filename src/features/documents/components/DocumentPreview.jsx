import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { PdfViewer } from '../../../components/pdf/PdfViewer';
import { RowGroup } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from '../../../contexts/ThemeContext';
import { RADII } from '../../../styles/metrics';
import { getDocumentFile } from '../documentFile';
import { DOCUMENT_TYPE_ICONS } from '../documentStatus';
import { getDocumentTitle } from '../documentTitle';
import { PreviewError } from './PreviewError';

const PREVIEW_HEIGHT = 190;

/** The top of the first page. It and the row above it open the whole document. */
export function DocumentPreview({ document, contentQuery, isDisplayed, onDisplay }) {
  const { t } = useTranslation('documents');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const title = getDocumentTitle(document, t);
  const file = getDocumentFile(document);

  function handleRead() {
    navigation.navigate('Pdf', { title, file });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={DOCUMENT_TYPE_ICONS[document.type]} />}
          title={title}
          subtitle={t('files:pageCount', { count: document.file.pageCount })}
          trailing={
            <AppText variant="label" weight="bold" color="brandText">
              {t('sign.read')}
            </AppText>
          }
          onPress={handleRead}
        />
      </RowGroup>
      <View style={styles.preview}>
        <PdfViewer
          key={file.fileKey}
          title={title}
          contentQuery={contentQuery}
          hasControls={false}
          ErrorComponent={PreviewError}
          onLoad={onDisplay}
        />
        {/* It covers the WebView, so that a swipe on the preview scrolls the form. */}
        {isDisplayed && (
          <Touchable
            aria-label={t('sign.openDocument')}
            onPress={handleRead}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    preview: {
      height: PREVIEW_HEIGHT,
      overflow: 'hidden',
      paddingTop: 4,
      paddingHorizontal: 24,
      borderRadius: RADII.card,
      backgroundColor: colors.track,
    },
  });
