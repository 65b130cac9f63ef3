import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionSheet } from '../../../components/attachments/PermissionSheet';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { FormLayout } from '../../../components/FormLayout';
import { ResultState } from '../../../components/ResultState';
import { canSubmitDocument } from '../documentStatus';
import { useSubmissionForm } from '../hooks/useSubmissionForm';
import { PageList } from './PageList';
import { PageSources } from './PageSources';
import { RequestSummary } from './RequestSummary';

export function SubmissionForm({ document }) {
  const { t } = useTranslation('documents');
  const { pages, isSending, sendPages } = useSubmissionForm(document);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const isEmpty = pages.attachments.length === 0;

  function handleSubmit() {
    setWasSubmittedEmpty(isEmpty);
    if (!isEmpty) sendPages();
  }

  if (!canSubmitDocument(document)) {
    return (
      <ResultState
        icon="file-check-outline"
        title={t('submit.nothingToSend')}
        message={t('viewer.noLongerRequested')}
      />
    );
  }

  const footer = (
    <>
      {wasSubmittedEmpty && isEmpty && <FieldError message={t('submit.noPages')} />}
      <Button
        label={t('submit.send')}
        icon="send-outline"
        isBusy={isSending}
        disabled={pages.isPicking}
        onPress={handleSubmit}
      />
    </>
  );

  return (
    <>
      {/* Sending disables every control, and a keyboard needs a focus stop to scroll. */}
      <FormLayout footer={footer} tabIndex={isSending ? 0 : undefined}>
        <RequestSummary document={document} />
        {!isEmpty && <PageList pages={pages} disabled={isSending} />}
        <PageSources pages={pages} disabled={isSending} />
      </FormLayout>
      <PermissionSheet {...pages.permissionSheetProps} />
    </>
  );
}
