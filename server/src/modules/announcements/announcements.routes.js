import { idParamsSchema } from '../../http/fieldSchemas.js';
import {
  announcementChangesSchema,
  announcementListQuerySchema,
  announcementPageSchema,
  announcementSchema,
  newAnnouncementSchema,
} from './announcements.schemas.js';
import {
  createAnnouncement,
  deleteAnnouncement,
  getAnnouncement,
  listAnnouncements,
  updateAnnouncement,
} from './announcements.service.js';

export const announcementRoutes = [
  {
    method: 'post',
    path: '/admin/announcements',
    operationId: 'adminCreateAnnouncement',
    summary: 'Publish or schedule an announcement',
    access: 'admin',
    body: newAnnouncementSchema,
    acceptsIdempotencyKey: true,
    response: { status: 201, schema: announcementSchema },
    handle: (dependencies, { caller, body }) =>
      createAnnouncement(dependencies, { ...body, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/announcements',
    operationId: 'adminListAnnouncements',
    summary: 'List announcements, scheduled ones included, latest first',
    access: 'admin',
    query: announcementListQuerySchema,
    response: { status: 200, schema: announcementPageSchema },
    handle: (dependencies, { caller, query }) =>
      listAnnouncements(dependencies, { ...query, landlordId: caller.landlordId }),
  },
  {
    method: 'get',
    path: '/admin/announcements/:id',
    operationId: 'adminGetAnnouncement',
    summary: 'Get an announcement',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 200, schema: announcementSchema },
    handle: (dependencies, { caller, params }) =>
      getAnnouncement(dependencies, { landlordId: caller.landlordId, announcementId: params.id }),
  },
  {
    method: 'patch',
    path: '/admin/announcements/:id',
    operationId: 'adminUpdateAnnouncement',
    summary: 'Correct or reschedule an announcement',
    access: 'admin',
    params: idParamsSchema,
    body: announcementChangesSchema,
    response: { status: 200, schema: announcementSchema },
    handle: (dependencies, { caller, params, body }) =>
      updateAnnouncement(dependencies, {
        landlordId: caller.landlordId,
        announcementId: params.id,
        changes: body,
      }),
  },
  {
    method: 'delete',
    path: '/admin/announcements/:id',
    operationId: 'adminDeleteAnnouncement',
    summary: 'Delete an announcement and its notifications',
    access: 'admin',
    params: idParamsSchema,
    response: { status: 204 },
    handle: (dependencies, { caller, params }) =>
      deleteAnnouncement(dependencies, {
        landlordId: caller.landlordId,
        announcementId: params.id,
      }),
  },
];
