import { screen } from '@testing-library/react-native';
import { network } from '../../test/app/network';
import {
  openApp,
  pressButton,
  pressTab,
  restartApp,
  waitForCachedText,
} from '../../test/app/renderApp';
import { createApplicant, createTenant, recordPayment } from '../../test/server/backOffice';
import {
  createApplication,
  publishInspection,
  sendDocument,
  signRecord,
} from '../../test/server/documents';
import { reportIncident } from '../../test/server/incidents';
import { sendLandlordMessage } from '../../test/server/messages';
import { postAnnouncement } from '../../test/server/residence';

const createPayment = (tenant) => recordPayment(tenant, { amountCents: 20000 });
const createAnnouncement = (tenant) => postAnnouncement(tenant, { title: 'Water cut' });
const createMessage = (tenant) => sendLandlordMessage(tenant, 'The plumber comes at nine');

async function reportIncidentWithReply(tenant) {
  const { id } = await reportIncident(tenant);
  await tenant.api.post(`/incidents/${id}/messages`, { text: 'It still drips' });
}

async function publishSignedInspection(tenant) {
  const { id } = await publishInspection(tenant);
  await signRecord(tenant, `/inspections/${id}`);
}

// `queryKey` is the start of the screen's query key, and `expectedText` comes from its data.
const READ_SCREENS = [
  { name: 'Home', createRecord: createPayment, queryKey: ['home'], expectedText: 'In credit' },
  {
    name: 'Statement',
    createRecord: createPayment,
    tabs: ['Payments'],
    queryKey: ['ledger', 'entries'],
    expectedText: /^Cash payment/,
  },
  {
    name: 'Payment history',
    createRecord: createPayment,
    tabs: ['Payments', 'History'],
    queryKey: ['payments', 'list'],
    expectedText: 'Paid',
  },
  {
    name: 'Payment detail',
    createRecord: createPayment,
    tabs: ['Payments', 'History'],
    button: 'Cash payment',
    queryKey: ['payments', 'detail'],
    expectedText: 'View receipt',
  },
  {
    name: 'Incidents',
    createRecord: reportIncident,
    tabs: ['Incidents'],
    queryKey: ['incidents', 'list'],
    expectedText: 'Leak under the sink',
  },
  {
    name: 'Incident thread',
    createRecord: reportIncidentWithReply,
    tabs: ['Incidents'],
    button: /Leak under the sink/,
    queryKey: ['messages'],
    expectedText: 'It still drips',
  },
  {
    name: 'Documents',
    createRecord: sendDocument,
    tabs: [/^Documents/],
    queryKey: ['documents', 'list'],
    expectedText: 'Parking amendment',
  },
  {
    name: 'Document',
    createRecord: sendDocument,
    tabs: [/^Documents/],
    button: 'Parking amendment',
    queryKey: ['documents', 'detail'],
    expectedText: 'Continue to sign',
  },
  {
    name: 'Inspection',
    createRecord: publishInspection,
    tabs: [/^Documents/],
    button: 'Move-in inspection',
    queryKey: ['inspections', 'detail'],
    expectedText: 'Limescale on the tap.',
  },
  {
    name: 'Messages',
    createRecord: createMessage,
    tabs: [/^Messages/],
    queryKey: ['messages'],
    expectedText: 'The plumber comes at nine',
  },
  {
    name: 'Residence',
    createRecord: createAnnouncement,
    button: 'See all, Your building',
    queryKey: ['residence', 'overview'],
    expectedText: 'Ask the caretaker for details.',
  },
  {
    name: 'Notifications',
    createRecord: createAnnouncement,
    button: /^Notifications/,
    queryKey: ['notifications'],
    expectedText: /Water cut/,
  },
  { name: 'Settings', button: 'Settings', queryKey: ['account'], expectedText: 'Camille Martin' },
  {
    name: 'Application',
    createUser: createApplicant,
    createRecord: createApplication,
    queryKey: ['application'],
    expectedText: 'Tax notice',
  },
];

// `cachedText` is in the response that holds the record, and in no summary of it.
const UNOPENED_DETAIL_SCREENS = [
  {
    name: 'an inspection of Documents',
    createRecord: publishSignedInspection,
    tabs: [/^Documents/],
    button: 'Move-in inspection',
    cachedText: 'Limescale on the tap.',
    expectedText: 'Limescale on the tap.',
  },
  {
    name: 'an inspection of Home',
    createRecord: publishInspection,
    button: 'Move-in inspection',
    cachedText: 'Limescale on the tap.',
    expectedText: 'Limescale on the tap.',
  },
  {
    name: 'a document of Home',
    createRecord: sendDocument,
    button: 'Parking amendment',
    cachedText: '"fileHash"',
    expectedText: 'Continue to sign',
  },
  {
    name: 'an incident of Home',
    createRecord: reportIncident,
    button: /Leak under the sink/,
    cachedText: '"canReply"',
    expectedText: 'Plumbing · Kitchen',
  },
  {
    name: 'a payment of the statement',
    createRecord: createPayment,
    tabs: ['Payments'],
    button: /^Cash payment/,
    cachedText: '"periodLabel"',
    expectedText: 'View receipt',
  },
  {
    name: 'a piece of the application',
    createUser: createApplicant,
    createRecord: createApplication,
    button: /Tax notice/,
    cachedText: '"fileHash"',
    expectedText: 'Send to landlord',
  },
];

async function navigateToScreen({ tabs = [], button }) {
  for (const tab of tabs) await pressTab(tab);
  if (button) await pressButton(button);
}

it.each(READ_SCREENS)(
  'shows $name with its time after an offline cold start',
  async (readScreen) => {
    const { createUser = createTenant, createRecord, queryKey, expectedText } = readScreen;
    const user = await createUser();
    await createRecord?.(user);
    const phone = await openApp(user);
    await navigateToScreen(readScreen);
    await screen.findAllByText(expectedText);
    await waitForCachedText(phone, `"queryKey":["${queryKey.join('","')}"`);

    network.setConnected(false);
    restartApp(phone);
    await navigateToScreen(readScreen);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(await screen.findByText(/^As of \d\d:\d\d$/)).toBeOnTheScreen();
  },
);

it.each(UNOPENED_DETAIL_SCREENS)('opens $name offline for the first time', async (detailScreen) => {
  const { createUser = createTenant, createRecord, tabs, cachedText, expectedText } = detailScreen;
  const user = await createUser();
  await createRecord(user);
  const phone = await openApp(user);
  await navigateToScreen({ tabs });
  await waitForCachedText(phone, cachedText);

  network.setConnected(false);
  restartApp(phone);
  await navigateToScreen(detailScreen);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
