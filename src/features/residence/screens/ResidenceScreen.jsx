import { Screen } from '../../../components/Screen';

export function ResidenceScreen() {
  return <Screen />;
}
