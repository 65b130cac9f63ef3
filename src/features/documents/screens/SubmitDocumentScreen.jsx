import { Screen } from '../../../components/Screen';

export function SubmitDocumentScreen() {
  return <Screen />;
}
