import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { DocumentRow } from '../../documents/components/DocumentRow';
import { useDocumentsQuery } from '../../documents/hooks/documentQueries';

/** The documents that are not pieces, since an applicant has no Documents tab. */
export function OtherDocuments() {
  const { t } = useTranslation('application');
  const { data } = useDocumentsQuery();
  const documents = data?.items.filter((document) => document.applicationId === null) ?? [];
  if (documents.length === 0) return null;

  return (
    <Section title={t('otherDocuments')}>
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
    </Section>
  );
}
