import { BrandScreen } from '../../../components/BrandScreen';
import { useNotificationsAction } from '../../notifications/hooks/useNotificationsAction';
import { ApplicationContent } from '../components/ApplicationContent';
import { OtherDocuments } from '../components/OtherDocuments';

export function ApplicationScreen() {
  const notificationsAction = useNotificationsAction();

  return (
    <BrandScreen actions={[notificationsAction]}>
      <ApplicationContent>
        <OtherDocuments />
      </ApplicationContent>
    </BrandScreen>
  );
}
