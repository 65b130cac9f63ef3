import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_PADDING } from '../styles/metrics';
import { ScreenFooter } from './ScreenFooter';

// Leaves room under the caret for the field's error.
const CARET_CLEARANCE = 48;

/**
 * Scrolling fields with `footer` below them. The keyboard covers neither the caret nor `footer`.
 * A closing keyboard restores the offset, so scroll once `KeyboardController.dismiss()` resolves.
 */
export function FormLayout({ footer, children, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: SCREEN_PADDING, gap: CARD_GAP }}
        {...scrollViewProps}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
