import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import { FieldError } from '../FieldError';
import { isFileRefused } from './uploadErrors';

/** The reason for each refused file, and one line for the uploads that can be retried. */
export function AttachmentErrors({ attachments }) {
  const { t } = useTranslation('uploads');
  const { getErrorMessage } = useErrorMessages();
  const failedAttachments = attachments.filter((attachment) => attachment.errorCode);
  if (failedAttachments.length === 0) return null;

  function describeFailure({ name, errorCode }) {
    if (errorCode === 'local_file_missing') return t('fileMissing', { name });
    if (!isFileRefused(errorCode)) return t('uploadFailed');
    return t('fileRefused', { name, reason: getErrorMessage({ code: errorCode }) });
  }

  return (
    <View>
      {uniq(failedAttachments.map(describeFailure)).map((message) => (
        <FieldError key={message} message={message} />
      ))}
    </View>
  );
}
