import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { StatusChip } from '../../../components/StatusChip';
import { TONES } from '../../../styles/palette';
import { showToast } from '../../../utils/feedback';

const CHANNELS = [
  { field: 'phone', scheme: 'tel', icon: 'phone-outline' },
  { field: 'email', scheme: 'mailto', icon: 'email-outline' },
];

/** The row opens the contact's first channel, and a button beside it opens the second. */
export function ContactRow({ contact, hasChip = contact.isEmergency }) {
  const { t } = useTranslation('residence');
  const [firstChannel, secondChannel] = CHANNELS.filter(({ field }) => contact[field]);
  const tone = contact.isEmergency ? 'danger' : 'brand';

  async function openChannel({ field, scheme }) {
    try {
      await openURL(`${scheme}:${contact[field]}`);
    } catch {
      // iOS also rejects when the user cancels its call prompt, so this is not shown as an error.
      showToast('info', t(`contacts.${field}.fallback`, contact));
    }
  }

  function getButtonProps(channel) {
    return {
      'aria-label': t(`contacts.${channel.field}.label`, contact),
      onPress: () => openChannel(channel),
    };
  }

  const actionText = firstChannel && (
    <AppText variant="label" weight="bold" color={TONES[tone].text}>
      {t(`contacts.${firstChannel.field}.action`)}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <View style={styles.main}>
        <ListRow
          leading={<IconTile icon={firstChannel?.icon ?? 'account-outline'} tone={tone} />}
          title={contact.name}
          subtitle={contact.description}
          accessibilityHint={contact.description}
          detail={actionText}
          {...(firstChannel && getButtonProps(firstChannel))}
        >
          {hasChip && (
            <StatusChip label={t('contacts.emergency')} tone="danger" style={styles.chip} />
          )}
        </ListRow>
      </View>
      {secondChannel && (
        <IconButton
          icon={secondChannel.icon}
          color={TONES[tone].text}
          style={styles.secondButton}
          {...getButtonProps(secondChannel)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  chip: { alignSelf: 'flex-start', marginTop: 4 },
  secondButton: { marginLeft: -6, marginRight: 4 },
});
