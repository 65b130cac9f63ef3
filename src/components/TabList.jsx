import { Platform, View } from 'react-native';

// iOS maps neither "tablist" nor "tab" to a trait. VoiceOver finds tabs by their "tabbar" parent.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The parent of controls with the "tab" role. View flattening would mount them outside it. */
export function TabList(viewProps) {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}
