import { Screen } from '../../../components/Screen';

export function ApplicationScreen() {
  return <Screen />;
}
