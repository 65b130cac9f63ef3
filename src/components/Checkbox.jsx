import { StyleSheet, View } from 'react-native';
import { useStyles } from '../contexts/ThemeContext';
import { AppText } from './AppText';
import { Card } from './Card';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Checkbox({ label, isChecked, error, onChange }) {
  const styles = useStyles(createStyles);

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
      >
        <Card style={[styles.card, error && styles.invalid]}>
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isChecked ? 'brandText' : 'tertiaryText'}
          />
          <AppText weight="semiBold" style={styles.label}>
            {label}
          </AppText>
        </Card>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
    invalid: { borderColor: colors.dangerText },
    label: { flex: 1 },
  });
