import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

function formatPoint(x, y) {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Appends each stroke to the shared value `svgPath` on the UI thread, so that ink never lags. */
export function useDrawingGesture({ svgPath, onStrokeEnd }) {
  const previousPoint = useSharedValue(null);

  // With no minimum distance, the gesture takes the touch before the scroll view can.
  return Gesture.Pan()
    .withTestId('signature-gesture')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      // The zero-length line makes a tap leave a dot.
      svgPath.set(`${svgPath.get()}M${formatPoint(x, y)}L${formatPoint(x, y)}`);
      previousPoint.set({ x, y });
    })
    .onUpdate(({ x, y }) => {
      // Curves that join the midpoints between touches have no corners.
      const control = previousPoint.get();
      const midpoint = formatPoint((control.x + x) / 2, (control.y + y) / 2);
      svgPath.set(`${svgPath.get()}Q${formatPoint(control.x, control.y)} ${midpoint}`);
      previousPoint.set({ x, y });
    })
    .onEnd(() => {
      const { x, y } = previousPoint.get();
      svgPath.set(`${svgPath.get()}L${formatPoint(x, y)}`);
    })
    .onFinalize(() => {
      scheduleOnRN(onStrokeEnd, svgPath.get());
    });
}
