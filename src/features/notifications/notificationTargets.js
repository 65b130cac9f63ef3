import { StackActions } from '@react-navigation/native';

/** Returns `{ name, params?, isTab? }` for the screen that a notification opens. */
export function getTargetRoute({ targetType, targetId }) {
  const routesByTargetType = {
    lease: { name: 'Payments', isTab: true },
    conversation: { name: 'Messages', isTab: true },
    application: { name: 'Application', isTab: true },
    incident: { name: 'Incident', params: { incidentId: targetId } },
    document: { name: 'Document', params: { documentId: targetId } },
    inspection: { name: 'Inspection', params: { inspectionId: targetId } },
    announcement: { name: 'Residence' },
    event: { name: 'Residence' },
  };
  return routesByTargetType[targetType];
}

export function navigateToTarget(navigation, { notification, isTenant }) {
  const { name, params, isTab } = getTargetRoute(notification);
  if (!isTab) {
    navigation.dispatch(StackActions.push(name, params));
    return;
  }

  // An applicant who has become a tenant finds the application's pieces in Documents.
  const screen = name === 'Application' && isTenant ? 'Documents' : name;
  navigation.dispatch(StackActions.popTo('Tabs', { screen }));
}
