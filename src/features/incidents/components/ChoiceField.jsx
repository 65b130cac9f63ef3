import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { SectionLabel } from '../../../components/SectionLabel';

/** An option is `{ value, label, icon? }`. */
export function ChoiceField({ label, options, value, onChange }) {
  return (
    <View>
      <SectionLabel label={label} />
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
