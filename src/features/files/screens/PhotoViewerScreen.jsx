import { Screen } from '../../../components/Screen';

export function PhotoViewerScreen() {
  return <Screen />;
}
