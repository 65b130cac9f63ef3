import { endExpiredSessions } from '../sessions/sessions.service.js';
import { deleteExpiredSignInCodes } from './signInCodes.js';

export const authJobs = [
  { name: 'end_expired_sessions', schedule: '20 * * * *', run: endExpiredSessions },
  { name: 'delete_expired_sign_in_codes', schedule: '25 * * * *', run: deleteExpiredSignInCodes },
];
