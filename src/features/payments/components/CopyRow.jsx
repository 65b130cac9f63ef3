import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../contexts/ServicesContext';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { CARD_PADDING } from '../../../styles/metrics';
import { showToast } from '../../../utils/feedback';

/** Shows `value`, and copies `copiedText`, which is the form that a bank's field accepts. */
export function CopyRow({ field, value, copiedText = value }) {
  const { t } = useTranslation('payments', { keyPrefix: `transfer.fields.${field}` });
  const { copyText } = useServices();
  const { showErrorToast } = useErrorMessages();
  const copyMutation = useMutation({
    mutationFn: () => copyText(copiedText),
    onSuccess: () => showToast('success', t('copied')),
    onError: showErrorToast,
  });

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="caption" color="tertiaryText">
          {t('label')}
        </AppText>
        <AppText weight="semiBold" selectable>
          {value}
        </AppText>
      </View>
      <IconButton
        icon="content-copy"
        color="brandText"
        label={t('copy')}
        onPress={() => copyMutation.mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: CARD_PADDING,
    paddingRight: 4,
    paddingVertical: 7,
  },
  text: { flex: 1 },
});
