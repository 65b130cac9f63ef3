import { sendInvitationEmail } from './invitationEmail.js';

export const inviteJobs = [{ name: 'send_invitation_email', run: sendInvitationEmail }];
