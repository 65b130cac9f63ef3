import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../../components/IconTile';
import { ListRow } from '../../../../components/ListRow';
import { StatusChip } from '../../../../components/StatusChip';
import { joinDetails } from '../../../../utils/text';
import { CHANGE_STYLES } from '../../inspectionStyles';

export function ComparedKeyRow({ pair: { moveIn, moveOut } }) {
  const { t } = useTranslation('inspections');
  const missingCount = moveIn && moveOut ? moveIn.count - moveOut.count : 0;

  return (
    <ListRow
      leading={<IconTile icon="key-outline" />}
      title={(moveOut ?? moveIn).label}
      subtitle={joinDetails(
        moveIn && t('comparison.keysAtMoveIn', { keyCount: moveIn.count }),
        moveOut && t('comparison.keysAtMoveOut', { keyCount: moveOut.count }),
      )}
      detail={
        missingCount > 0 && (
          <StatusChip
            {...CHANGE_STYLES.worse}
            label={t('comparison.missingKeys', { missingCount })}
          />
        )
      }
    />
  );
}
