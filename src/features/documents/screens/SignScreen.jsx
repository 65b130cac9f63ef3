import { Screen } from '../../../components/Screen';

export function SignScreen() {
  return <Screen />;
}
