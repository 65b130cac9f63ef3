import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { CopyRow } from './CopyRow';

const IBAN_GROUP_PATTERN = /.{1,4}/g;

function formatIban(iban) {
  return iban.match(IBAN_GROUP_PATTERN).join(' ');
}

/** A bank's amount field takes neither a currency sign nor a thousands separator. */
function formatPlainAmount(cents, language) {
  return (cents / 100).toLocaleString(language, { minimumFractionDigits: 2, useGrouping: false });
}

export function TransferFields({ details }) {
  const { i18n } = useTranslation();
  const { formatMoney } = useFormatters();
  const { beneficiaryName, iban, bic, amountCents, reference } = details;

  return (
    <RowGroup>
      <CopyRow field="beneficiary" value={beneficiaryName} />
      <CopyRow field="iban" value={formatIban(iban)} copiedText={iban} />
      {bic && <CopyRow field="bic" value={bic} />}
      {amountCents !== null && (
        <CopyRow
          field="amount"
          value={formatMoney(amountCents)}
          copiedText={formatPlainAmount(amountCents, i18n.language)}
        />
      )}
      <CopyRow field="reference" value={reference} />
    </RowGroup>
  );
}
