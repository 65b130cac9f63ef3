import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role and pressed feedback. */
export function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      // Android leaves a view disabled when this goes from true to undefined.
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
