import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { SOURCE_ICONS } from './sourceIcons';
import { useSourceChoice } from './useSourceChoice';

/** Calls `onClose`, then `onPick(source)`. It must stay mounted while it closes. */
export function AttachmentSourceSheet({ isVisible, onClose, acceptsPdf, onPick }) {
  const { t } = useTranslation('uploads');
  const { chooseSource, handleDismiss } = useSourceChoice({ onClose, onPick });
  const title = t(acceptsPdf ? 'addPhotoOrFile' : 'addPhoto');
  const sources = acceptsPdf ? ['camera', 'gallery', 'files'] : ['camera', 'gallery'];

  return (
    <BottomSheet label={title} isVisible={isVisible} onClose={onClose} onDismiss={handleDismiss}>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      <RowGroup>
        {sources.map((source) => (
          <ListRow
            key={source}
            aria-label={t(`sources.${source}`)}
            leading={<IconTile icon={SOURCE_ICONS[source]} />}
            title={t(`sources.${source}`)}
            subtitle={source === 'files' && t('acceptedFiles')}
            onPress={() => chooseSource(source)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
