// React Native's mock never calls `onDismiss`, which iOS does once a Modal has left the screen.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  const { Platform } = require('react-native');

  function Modal(props) {
    const isVisible = props.visible !== false;
    const handleDismiss = useEffectEvent(() => props.onDismiss?.());

    useEffect(() => {
      if (isVisible && Platform.OS === 'ios') return () => handleDismiss();
    }, [isVisible]);

    return isVisible ? createElement('Modal', props) : null;
  }

  return { __esModule: true, default: Modal };
});
