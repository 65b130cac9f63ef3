import { Screen } from '../../../components/Screen';

export function DocumentsScreen() {
  return <Screen />;
}
