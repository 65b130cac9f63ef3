import { createApplicant } from '../../support/accounts.js';
import { createDataExport } from '../../support/dataExport.js';
import { ANY_USER, PUBLIC } from '../policies.js';

export const dataExportRows = [
  ['createDataExport', ANY_USER],
  [
    'downloadDataExport',
    PUBLIC,
    ({ target }) => ({ query: Object.fromEntries(new URL(target.url).searchParams) }),
    { createTarget: async () => createDataExport(await createApplicant()) },
  ],
];
