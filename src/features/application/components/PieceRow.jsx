import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { getDisplayStatus } from '../../documents/documentStatus';

const TILES = {
  requested: { icon: 'file-outline', tone: 'neutral' },
  requested_again: { icon: 'alert-circle-outline', tone: 'danger' },
  rejected: { icon: 'close', tone: 'danger' },
  to_sign: { icon: 'draw-pen', tone: 'warning' },
  accepted: { icon: 'check-all', tone: 'success' },
};
const SENT_TILE = { icon: 'check', tone: 'success' };

/** @param {{ piece: import('../../../services/apiTypes').ApplicationPiece }} props */
export function PieceRow({ piece }) {
  const { t } = useTranslation('application');
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();
  const { documentId, label, submittedAt, rejectedAt } = piece;
  const status = getDisplayStatus(piece);

  const uploadProps = {
    // A screen reader could not reach the button inside an accessible row.
    accessible: false,
    detail: (
      <Button
        label={t('documents:action.upload')}
        aria-label={t('uploadPiece', { label })}
        isSmall
        onPress={() => navigation.navigate('SubmitDocument', { documentId })}
      />
    ),
  };
  const viewProps = {
    hasChevron: true,
    onPress: () => navigation.navigate('Document', { documentId }),
  };

  return (
    <ListRow
      leading={<IconTile {...(TILES[status] ?? SENT_TILE)} />}
      title={label}
      {...(piece.status === 'requested' ? uploadProps : viewProps)}
    >
      <AppText
        variant="caption"
        color={rejectedAt ? 'dangerText' : 'tertiaryText'}
        numberOfLines={3}
      >
        {t(`piece.${status}`, {
          date: submittedAt && formatShortDate(submittedAt),
          note: piece.requestedNote,
        })}
      </AppText>
    </ListRow>
  );
}
