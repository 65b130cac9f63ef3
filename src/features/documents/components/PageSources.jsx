import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SOURCE_ICONS } from '../../../components/attachments/sourceIcons';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { StateMessage } from '../../../components/StateMessage';
import { MAX_PAGE_COUNT } from '../hooks/useSubmissionDraft';

/** The ways to add a page, with advice before the first one. */
export function PageSources({ pages, disabled }) {
  const { t } = useTranslation('documents');
  const [chosenSource, setChosenSource] = useState(null);
  const isEmpty = pages.attachments.length === 0;
  if (!pages.canAdd) {
    return (
      <Notice tone="neutral" message={t('submit.limitReached', { maxCount: MAX_PAGE_COUNT })} />
    );
  }

  function handlePick(source) {
    setChosenSource(source);
    pages.pickFrom(source);
  }

  const buttons = Object.entries(SOURCE_ICONS).map(([source, icon]) => (
    <Button
      key={source}
      label={t(source === 'camera' && !isEmpty ? 'submit.nextPage' : `uploads:sources.${source}`)}
      icon={icon}
      variant={source === 'camera' ? 'tonal' : 'text'}
      isBusy={pages.isPicking && source === chosenSource}
      disabled={disabled}
      onPress={() => handlePick(source)}
    />
  ));
  const buttonColumn = <View style={styles.buttons}>{buttons}</View>;
  if (!isEmpty) return buttonColumn;

  return (
    <Card style={styles.card}>
      <StateMessage
        icon="line-scan"
        title={t('submit.advice.title')}
        message={t('submit.advice.message')}
      >
        {buttonColumn}
      </StateMessage>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 24, paddingBottom: 8 },
  buttons: { gap: 4 },
});
