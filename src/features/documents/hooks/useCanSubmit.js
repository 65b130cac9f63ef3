import { useApplicationQuery } from '../../application/hooks/applicationQueries';

/** A submission can be replaced until the landlord decides on it, or declines its application. */
export function useCanSubmit({ status, needsAction, applicationId }) {
  const { data: application } = useApplicationQuery({ enabled: applicationId !== null });
  const isDeclined = application?.id === applicationId && application.status === 'declined';

  if (status === 'requested') return needsAction;
  return status === 'submitted' && !isDeclined;
}
