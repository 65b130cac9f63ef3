import { useTranslation } from 'react-i18next';
import { AsOfTag } from '../../../components/AsOfTag';
import { LabeledRowGroup } from '../../../components/LabeledRowGroup';
import { AddendumList } from './addenda/AddendumList';
import { AddendumPrompt } from './addenda/AddendumPrompt';
import { ComparedFindings } from './comparison/ComparedFindings';
import { InspectionFindings } from './InspectionFindings';
import { InspectionSummary } from './InspectionSummary';
import { SignerRow } from './SignerRow';
import { UnsentRemarks } from './UnsentRemarks';

export function InspectionReport({ inspectionQuery }) {
  const { t } = useTranslation('inspections');
  const inspection = inspectionQuery.data;
  const signers = [...inspection.signatures, ...inspection.awaitedSigners];

  return (
    <>
      <AsOfTag query={inspectionQuery} />
      <InspectionSummary inspection={inspection} />
      <UnsentRemarks inspection={inspection} />
      {inspection.canAddAddendum && <AddendumPrompt inspection={inspection} />}
      {inspection.comparison ? (
        <ComparedFindings comparison={inspection.comparison} />
      ) : (
        <InspectionFindings inspection={inspection} />
      )}
      <LabeledRowGroup label={t('signatures')}>
        {signers.map((signer, index) => (
          <SignerRow key={index} signer={signer} />
        ))}
      </LabeledRowGroup>
      <AddendumList label={t('addendum.list')} addenda={inspection.addenda} />
    </>
  );
}
