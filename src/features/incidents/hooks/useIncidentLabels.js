import { useTranslation } from 'react-i18next';
import { ROOMS } from '../incidentOptions';

export function useIncidentLabels() {
  const { t } = useTranslation('incidents');
  return {
    getCategoryLabel: (category) => t(`categories.${category}`),
    // The API takes any text as a room.
    getRoomLabel: (room) => (ROOMS.includes(room) ? t(`rooms.${room}`) : room),
  };
}
