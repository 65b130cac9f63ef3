import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { DocumentRow } from '../../documents/components/DocumentRow';

export function TodoSection({ home }) {
  const { t } = useTranslation('home');
  if (home.pendingDocuments.length === 0) return null;

  return (
    <Section title={t('todo')}>
      <RowGroup>
        {home.pendingDocuments.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowGroup>
    </Section>
  );
}
