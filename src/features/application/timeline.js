const UPCOMING_STEP_NAMES = {
  submitted: ['under_review', 'decision'],
  incomplete: ['under_review', 'decision'],
  under_review: ['decision'],
  accepted: [],
  declined: [],
};

/**
 * @param {import('../../services/apiTypes').Application} application
 * @returns {{ name: string, state: 'done' | 'current' | 'upcoming', changedAt?: string }[]}
 */
export function listTimelineSteps({ status, statusChanges }) {
  const datedSteps = statusChanges.map((change, index) => {
    const followsIncomplete = statusChanges[index - 1]?.status === 'incomplete';
    return {
      name: change.status === 'submitted' && followsIncomplete ? 'completed' : change.status,
      state: index === statusChanges.length - 1 ? 'current' : 'done',
      changedAt: change.changedAt,
    };
  });
  const upcomingSteps = UPCOMING_STEP_NAMES[status].map((name) => ({ name, state: 'upcoming' }));
  return [...datedSteps, ...upcomingSteps];
}
