import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from '../../../contexts/ThemeContext';
import { RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/text';

export const ATTACHMENTS_WIDTH = 228;
const GAP = 4;
const FULL_PHOTO_SIZE = ATTACHMENTS_WIDTH - 2 * GAP;
const HALF_PHOTO_SIZE = (FULL_PHOTO_SIZE - GAP) / 2;

/** Photos sit two to a row. With an odd `photoCount`, the first one has a row of its own. */
function getPhotoSize(index, photoCount) {
  return index === 0 && photoCount % 2 === 1 ? FULL_PHOTO_SIZE : HALF_PHOTO_SIZE;
}

function PdfAttachment({ file: { fileKey, name, pageCount } }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  function handlePress() {
    navigation.navigate('Pdf', { title: name, file: { fileKey, isKeptOffline: false } });
  }

  return (
    <Touchable aria-label={t('openPdf', { name })} onPress={handlePress} style={styles.pdf}>
      <IconTile icon="file-document-outline" />
      <View style={styles.pdfText}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="tertiaryText">
          {joinDetails('PDF', pageCount && t('files:pageCount', { count: pageCount }))}
        </AppText>
      </View>
    </Touchable>
  );
}

export function MessageAttachments({ attachments }) {
  const styles = useStyles(createStyles);
  const [pdfs, photos] = partition(attachments, (file) => file.contentType === 'application/pdf');

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.fileKey}
          files={photos}
          index={index}
          size={getPhotoSize(index, photos.length)}
        />
      ))}
      {pdfs.map((pdf) => (
        <PdfAttachment key={pdf.fileKey} file={pdf} />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // Without right padding, pixel rounding cannot wrap the second photo of a row.
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingTop: GAP, paddingLeft: GAP },
    pdf: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      width: FULL_PHOTO_SIZE,
      padding: 8,
      borderRadius: RADII.tile,
      backgroundColor: colors.surface,
    },
    pdfText: { flex: 1 },
  });
