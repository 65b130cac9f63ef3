import { Screen } from '../../../components/Screen';

export function DocumentScreen() {
  return <Screen />;
}
