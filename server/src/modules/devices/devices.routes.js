import { deviceSchema, newDeviceSchema } from './devices.schemas.js';
import { registerDevice } from './devices.service.js';

export const deviceRoutes = [
  {
    method: 'post',
    path: '/devices',
    operationId: 'registerDevice',
    summary: "Register the session's push device; a repeat changes nothing",
    access: 'user',
    body: newDeviceSchema,
    response: { status: 201, schema: deviceSchema },
    handle: (dependencies, { caller, body }) =>
      registerDevice(dependencies, { ...body, sessionId: caller.sessionId }),
  },
];
