import { Screen } from '../../../components/Screen';

export function IncidentsScreen() {
  return <Screen />;
}
