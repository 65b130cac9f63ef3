import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { MAX_PAGE_COUNT } from '../hooks/useSubmissionDraft';
import { PagePreview } from './PagePreview';
import { PageRow } from './PageRow';

/** `pages` is the result of `useAttachments`. */
export function PageList({ pages, disabled }) {
  const { t } = useTranslation('documents');
  const [previewedPage, setPreviewedPage] = useState(null);

  // Every photo from the camera has the same file name, so a picture is named by its position.
  const namedPages = pages.attachments.map((attachment, index) => {
    const isImage = attachment.contentType.startsWith('image/');
    const name = isImage ? t('submit.page', { pageNumber: index + 1 }) : attachment.name;
    return { ...attachment, isImage, name };
  });

  return (
    <View>
      <SectionLabel label={t('submit.pages')} note={`${namedPages.length} / ${MAX_PAGE_COUNT}`} />
      <RowGroup>
        {namedPages.map((page, index) => (
          <PageRow
            key={page.id}
            page={page}
            index={index}
            pages={pages}
            disabled={disabled}
            onPreview={() => setPreviewedPage(page)}
          />
        ))}
      </RowGroup>
      {previewedPage && <PagePreview page={previewedPage} onClose={() => setPreviewedPage(null)} />}
    </View>
  );
}
