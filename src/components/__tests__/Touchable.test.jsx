import { render, screen } from '@testing-library/react-native';
import { Touchable } from '../Touchable';

it('tells the native view when it is no longer disabled', () => {
  render(<Touchable disabled />);

  screen.rerender(<Touchable />);

  expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
});
