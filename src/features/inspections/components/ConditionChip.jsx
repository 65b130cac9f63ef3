import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import { CONDITION_TONES } from '../inspectionStyles';

export function ConditionChip({ condition }) {
  const { t } = useTranslation('inspections');
  return <StatusChip label={t(`condition.${condition}`)} tone={CONDITION_TONES[condition]} />;
}
