import { parseISO } from 'date-fns';
import { renderImage } from '../renderImage.js';
import { signRecord } from './documentActions.js';
import { buildRooms, publishMoveInInspection } from './moveInInspection.js';

const ELECTRICITY_METER = { type: 'electricity', unit: 'kWh', serialNumber: '0219 6104 7702' };
const WATER_METER = { type: 'cold_water', unit: 'm3', serialNumber: 'C18-204509' };

export const MOVE_OUT_READINGS = [
  { ...ELECTRICITY_METER, value: 14_690 },
  { ...WATER_METER, value: 351.9 },
];

const MOVE_OUT_ROOMS = [
  {
    room: 'Living room',
    condition: 'damaged',
    notes: 'Water stain on the wall, right of the window.',
    imageNames: ['room-living-stained', 'room-radiator'],
  },
  {
    room: 'Kitchen',
    condition: 'good',
    notes: 'Tap replaced during the lease. Oven and hob work.',
    imageNames: ['room-kitchen'],
  },
  { room: 'Bedroom', condition: 'good', notes: 'Clean and empty.', imageNames: ['room-bedroom'] },
  {
    room: 'Bathroom',
    condition: 'good',
    notes: 'Light wear on the seals.',
    imageNames: ['room-bathroom'],
  },
  { room: 'Cellar', condition: 'good', notes: 'Emptied and swept.', imageNames: [] },
];

async function seedMoveIn({ clock, users }, tenancy) {
  clock.setTime(parseISO(`${tenancy.lease.startDate}T10:30`));
  const { id } = await publishMoveInInspection(tenancy, [
    { ...ELECTRICITY_METER, value: 12_118 },
    { ...WATER_METER, value: 298.4 },
  ]);
  await signRecord(users, { userName: 'lea', path: `/inspections/${id}` });

  clock.advanceTime({ days: 3 });
  const { fileKey } = await users.lea.upload('/files', await renderImage('room-living-stained'));
  await users.lea.post(`/inspections/${id}/addenda`, {
    text: 'After last night’s rain, a damp stain shows through the new paint in the living room.',
    photoKeys: [fileKey],
  });
}

export async function seedFormerTenant(context) {
  const admin = context.admins.tilleul;
  const lease = context.leases.lea;
  await seedMoveIn(context, { admin, lease });

  context.clock.setTime(parseISO(`${lease.endDate}T16:00`));
  await admin.post('/admin/inspections', {
    leaseId: lease.id,
    kind: 'move_out',
    date: lease.endDate,
    status: 'to_sign',
    rooms: await buildRooms(admin, MOVE_OUT_ROOMS),
    meterReadings: MOVE_OUT_READINGS,
    keys: [
      { label: 'Front door', count: 1 },
      { label: 'Entrance badge', count: 1 },
      { label: 'Letter box', count: 1 },
    ],
  });
  await admin.patch(`/admin/leases/${lease.id}`, { status: 'ended' });
}
