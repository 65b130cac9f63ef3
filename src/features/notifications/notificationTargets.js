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
    announcement: { name: 'Residence', params: { targetId } },
    event: { name: 'Residence', params: { targetId } },
  };
  return routesByTargetType[targetType];
}

export function navigateToTarget(navigation, { notification, isTenant }) {
  const { name, params, isTab } = getTargetRoute(notification);
  if (name === 'Application' && isTenant) {
    navigation.dispatch(StackActions.push('TenantApplication'));
  } else if (isTab) {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
  } else {
    navigation.dispatch(StackActions.push(name, params));
  }
}
