import { useTranslation } from 'react-i18next';
import { LabeledRowGroup } from '../../../../components/LabeledRowGroup';
import { AddendumList } from '../addenda/AddendumList';
import { ComparedKeyRow } from './ComparedKeyRow';
import { ComparedMeterRow } from './ComparedMeterRow';
import { ComparedRoomCard } from './ComparedRoomCard';
import { ComparisonSummary } from './ComparisonSummary';

/** @param {{ comparison: import('../../../../services/apiTypes').InspectionComparison }} props */
export function ComparedFindings({ comparison }) {
  const { t } = useTranslation('inspections');

  return (
    <>
      <ComparisonSummary comparison={comparison} />
      {comparison.rooms.map((pair, index) => (
        <ComparedRoomCard key={index} pair={pair} />
      ))}
      <AddendumList label={t('comparison.addenda')} addenda={comparison.addenda} />
      <LabeledRowGroup label={t('meters')}>
        {comparison.meterReadings.map((pair, index) => (
          <ComparedMeterRow key={index} pair={pair} />
        ))}
      </LabeledRowGroup>
      <LabeledRowGroup label={t('keys')}>
        {comparison.keys.map((pair, index) => (
          <ComparedKeyRow key={index} pair={pair} />
        ))}
      </LabeledRowGroup>
    </>
  );
}
