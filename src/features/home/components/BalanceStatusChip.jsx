import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import { useFormatters } from '../../../hooks/useFormatters';

const DUE_SOON_DAY_COUNT = 3;

export function BalanceStatusChip({ home }) {
  const { t } = useTranslation('home');
  const { formatMoney } = useFormatters();
  const { balanceCents, overdueCents, balanceDueDate, today } = home;

  if (balanceCents <= 0) {
    return <StatusChip tone="success" icon="check" label={t('status.settled')} />;
  }
  if (overdueCents >= balanceCents) return <StatusChip tone="danger" label={t('status.overdue')} />;
  if (overdueCents > 0) {
    return (
      <StatusChip
        tone="danger"
        label={t('status.partlyOverdue', { amount: formatMoney(overdueCents) })}
      />
    );
  }
  if (!balanceDueDate || home.lease.status === 'ended') return null;

  const dayCount = differenceInCalendarDays(parseISO(balanceDueDate), parseISO(today));
  return (
    <StatusChip
      tone={dayCount <= DUE_SOON_DAY_COUNT ? 'warning' : 'neutral'}
      label={t('status.dueIn', { count: dayCount })}
    />
  );
}
