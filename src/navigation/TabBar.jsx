import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet } from 'react-native';
import { TabList } from '../components/TabList';
import { useStyles } from '../contexts/ThemeContext';
import { TabButton } from './TabButton';

export function TabBar({ tabs, state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function handlePress(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <TabList
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={tabs[index]}
          isSelected={index === state.index}
          onPress={() => handlePress(route)}
        />
      ))}
    </TabList>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
