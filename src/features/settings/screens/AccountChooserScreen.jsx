import { Screen } from '../../../components/Screen';

export function AccountChooserScreen() {
  return <Screen />;
}
