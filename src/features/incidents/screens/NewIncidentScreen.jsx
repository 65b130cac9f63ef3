import { Screen } from '../../../components/Screen';

export function NewIncidentScreen() {
  return <Screen />;
}
