import { Screen } from '../../../components/Screen';

export function DeleteAccountScreen() {
  return <Screen />;
}
