import { renderImage } from '../renderImage.js';

const ROOMS = [
  {
    room: 'Living room',
    condition: 'good',
    notes: 'Freshly painted. Light scratch on the floor by the window.',
    imageNames: ['room-living', 'room-radiator'],
  },
  {
    room: 'Kitchen',
    condition: 'worn',
    notes: 'Limescale on the tap. Oven and hob work.',
    imageNames: ['room-kitchen'],
  },
  {
    room: 'Bedroom',
    condition: 'good',
    notes: 'Fitted wardrobe with mirror. The shutter opens and closes smoothly.',
    imageNames: ['room-bedroom'],
  },
  {
    room: 'Bathroom',
    condition: 'new',
    notes: 'Bath, screen and basin replaced before this lease. Ventilation tested.',
    imageNames: ['room-bathroom'],
  },
  {
    room: 'Entrance',
    condition: 'good',
    notes: 'Three-point lock, intercom and smoke alarm all work.',
    imageNames: ['room-entrance'],
  },
];

async function uploadRoomPhotos(admin, { imageNames, ...room }) {
  const photoKeys = [];
  for (const imageName of imageNames) {
    const { fileKey } = await admin.upload('/admin/files', await renderImage(imageName));
    photoKeys.push(fileKey);
  }
  return { ...room, photoKeys };
}

/** Uploads one at a time, because the seed's requests share one database connection. */
export async function buildRooms(admin, roomTemplates) {
  const rooms = [];
  for (const template of roomTemplates) rooms.push(await uploadRoomPhotos(admin, template));
  return rooms;
}

export async function publishMoveInInspection({ admin, lease }, meterReadings) {
  return admin.post('/admin/inspections', {
    leaseId: lease.id,
    kind: 'move_in',
    date: lease.startDate,
    status: 'to_sign',
    rooms: await buildRooms(admin, ROOMS),
    meterReadings,
    keys: [
      { label: 'Front door', count: lease.tenantIds.length + 1 },
      { label: 'Entrance badge', count: lease.tenantIds.length },
      { label: 'Letter box', count: 1 },
    ],
  });
}
