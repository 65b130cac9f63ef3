import { endSession, issueRealtimeToken } from '../sessions/sessions.service.js';
import {
  accountSwitchSchema,
  codeRequestSchema,
  codeVerificationSchema,
  realtimeTokenSchema,
  sessionSchema,
} from './auth.schemas.js';
import { requestSignInCode, switchAccount, verifySignInCode } from './auth.service.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    operationId: 'requestSignInCode',
    summary: 'E-mail a six-digit sign-in code',
    access: 'public',
    body: codeRequestSchema,
    response: { status: 204 },
    errors: {
      404: ['not_invited'],
      429: ['too_many_attempts', 'rate_limited'],
      503: ['mail_unavailable'],
    },
    handle: (dependencies, { body, clientIp }) =>
      requestSignInCode(dependencies, { ...body, clientIp }),
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: codeVerificationSchema,
    response: { status: 200, schema: sessionSchema },
    errors: {
      400: ['code_incorrect', 'code_expired'],
      404: ['not_invited'],
      429: ['too_many_attempts', 'rate_limited'],
    },
    handle: (dependencies, { body, clientIp }) =>
      verifySignInCode(dependencies, { ...body, clientIp }),
  },
  {
    method: 'post',
    path: '/auth/realtime-token',
    operationId: 'createRealtimeToken',
    summary: 'Get a single-use token for /ws?token=, valid for 60 seconds',
    access: 'user',
    response: { status: 200, schema: realtimeTokenSchema },
    handle: (dependencies, { caller }) => issueRealtimeToken(dependencies, caller),
  },
  {
    method: 'post',
    path: '/auth/switch',
    operationId: 'switchAccount',
    summary: 'Get a token for another account of the verified address',
    access: 'user',
    body: accountSwitchSchema,
    response: { status: 200, schema: sessionSchema },
    handle: (dependencies, { caller, body }) =>
      switchAccount(dependencies, {
        sessionId: caller.sessionId,
        email: caller.email,
        userId: body.userId,
      }),
  },
  {
    method: 'delete',
    path: '/auth/session',
    operationId: 'endSession',
    summary: 'Sign out of every account that this session has opened',
    access: 'user',
    response: { status: 204 },
    handle: (dependencies, { caller }) => endSession(dependencies, caller),
  },
];
