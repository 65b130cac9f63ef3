import { TZDate } from '@date-fns/tz';
import { add, nextMonday, startOfDay } from 'date-fns';

const ACACIAS_DETAILS = {
  practicalInformation: [
    { label: 'Door code', value: '48A26' },
    { label: 'Bins', value: 'In the courtyard. Recycling is collected on Tuesdays.' },
    { label: 'Water shut-off', value: 'In the service cupboard on each landing.' },
    { label: 'Quiet hours', value: '22:00 – 07:00' },
  ],
  contacts: [
    { name: 'Caretaker', description: 'Weekdays, 08:00 – 12:00', phone: '04 65 71 20 14' },
    {
      name: 'Tilleul Gestion',
      description: 'Weekdays, 09:00 – 18:00',
      phone: '04 65 71 20 00',
      email: 'contact@tilleul.example',
    },
    {
      name: 'On-call technician',
      description: 'Leaks, heating and power, day and night',
      phone: '04 65 71 20 99',
      isEmergency: true,
    },
    {
      name: 'Emergency services',
      description: 'Fire, police, ambulance',
      phone: '112',
      isEmergency: true,
    },
  ],
};

const FILATURE_DETAILS = {
  practicalInformation: [
    { label: 'Digicode', value: '7315B' },
    { label: 'Poubelles', value: 'Local au rez-de-chaussée. Collecte le lundi et le jeudi.' },
    { label: 'Colis', value: 'Casiers sous le porche, à ouvrir avec votre badge.' },
  ],
  contacts: [
    { name: 'Gardienne', description: 'En semaine, de 8 h à 12 h', phone: '03 53 01 42 18' },
    { name: 'Pompiers', description: 'Jour et nuit', phone: '18', isEmergency: true },
  ],
};

function getParisToday() {
  return startOfDay(TZDate.tz('Europe/Paris'));
}

/** Returns the time at `offset` from next Monday 00:00 in Paris. */
function getNextWeekTime(offset) {
  return add(nextMonday(getParisToday()), offset).toISOString();
}

function setClockToPastMorning(clock, { daysAgo }) {
  clock.setTime(add(getParisToday(), { days: -daysAgo, hours: 9 }));
}

async function seedAcaciasNews({ clock, admin, lease }) {
  const { residenceId } = lease;
  await admin.patch(`/admin/residences/${residenceId}`, ACACIAS_DETAILS);

  setClockToPastMorning(clock, { daysAgo: 9 });
  await admin.post('/admin/events', {
    residenceId,
    type: 'event',
    title: 'Neighbours’ drinks',
    startAt: getNextWeekTime({ days: 12, hours: 18, minutes: 30 }),
    place: 'Courtyard',
  });

  setClockToPastMorning(clock, { daysAgo: 6 });
  await admin.post('/admin/announcements', {
    residenceId,
    title: 'Bin collection moves to Tuesday',
    body: 'From next week, please take recycling down on Monday evening.',
  });
  await admin.post('/admin/events', {
    residenceId,
    type: 'works',
    title: 'Water off for works',
    startAt: getNextWeekTime({ days: 3, hours: 9 }),
    endAt: getNextWeekTime({ days: 3, hours: 12 }),
    place: 'Whole building',
  });

  setClockToPastMorning(clock, { daysAgo: 1 });
  const incidents = await admin.get(`/admin/incidents?leaseId=${lease.id}`);
  await admin.post('/admin/events', {
    residenceId,
    leaseId: lease.id,
    incidentId: incidents.items.find((incident) => incident.category === 'plumbing').id,
    type: 'appointment',
    title: 'Plumber’s visit',
    startAt: getNextWeekTime({ hours: 9 }),
    endAt: getNextWeekTime({ hours: 11 }),
    place: lease.unitLabel,
  });
  await admin.post('/admin/announcements', {
    residenceId,
    title: 'New bike room',
    body: 'The bike room behind the courtyard is open. Your entrance badge opens it.',
  });
}

async function seedFilatureNews({ clock, admin, lease }) {
  const { residenceId } = lease;
  await admin.patch(`/admin/residences/${residenceId}`, FILATURE_DETAILS);

  setClockToPastMorning(clock, { daysAgo: 5 });
  await admin.post('/admin/events', {
    residenceId,
    type: 'works',
    title: 'Entretien de l’ascenseur',
    startAt: getNextWeekTime({ days: 2, hours: 8 }),
    endAt: getNextWeekTime({ days: 2, hours: 12 }),
    place: 'Hall A',
  });

  setClockToPastMorning(clock, { daysAgo: 2 });
  await admin.post('/admin/announcements', {
    residenceId,
    title: 'La fibre arrive à La Filature',
    body: 'L’immeuble est raccordé. Vous pouvez prendre rendez-vous avec l’opérateur de votre choix.',
  });
}

async function markAnnouncementsRead(user) {
  const { items } = await user.get('/notifications');
  for (const { id } of items.filter((item) => item.kind === 'announcement')) {
    await user.post(`/notifications/${id}/read`);
  }
}

export async function seedResidenceNews({ clock, admins, leases, users }) {
  await seedFilatureNews({ clock, admin: admins.quaiNord, lease: leases.hugo });
  await seedAcaciasNews({ clock, admin: admins.tilleul, lease: leases.camille });
  await markAnnouncementsRead(users.camille);
}
