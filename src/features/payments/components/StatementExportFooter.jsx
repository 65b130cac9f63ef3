import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useServices } from '../../../contexts/ServicesContext';
import { useExportMutation } from '../hooks/useExportMutation';
import { FileActionButtons } from './FileActionButtons';

/** The app cannot display a CSV, so Download and Share replace the button once it is ready. */
export function StatementExportFooter({ format, year }) {
  const { t, i18n } = useTranslation('payments');
  const { ledgerApi } = useServices();
  const exportMutation = useExportMutation({
    title: t('statement.title'),
    createFile: ledgerApi.createStatementExport,
  });
  const file = exportMutation.data;

  if (file && format === 'csv') {
    return (
      <ScreenFooter>
        <Notice
          isAlert
          tone="success"
          icon="check-circle-outline"
          message={t('exports.ready', { name: file.name })}
        />
        <FileActionButtons file={{ fileKey: file.fileKey }} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Button
        label={t(`exports.${format}.create`)}
        isBusy={exportMutation.isPending}
        onPress={() => exportMutation.startExport({ format, year, locale: i18n.language })}
      />
    </ScreenFooter>
  );
}
