import { Screen } from '../../../components/Screen';

export function IncidentScreen() {
  return <Screen />;
}
