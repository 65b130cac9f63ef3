import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RADII } from '../styles/metrics';
import { StoredImage } from './StoredImage';
import { Touchable } from './Touchable';

/** The square thumbnail of `files[index]`. It opens all of `files` in the photo viewer. */
export function PhotoThumbnail({ files, index, size }) {
  const { t } = useTranslation('files');
  const navigation = useNavigation();

  return (
    <Touchable
      aria-label={t('openPhoto', { photoNumber: index + 1, photoCount: files.length })}
      onPress={() => navigation.navigate('PhotoViewer', { files, initialIndex: index })}
    >
      <StoredImage
        file={files[index]}
        style={{ width: size, height: size, borderRadius: RADII.tile }}
      />
    </Touchable>
  );
}
