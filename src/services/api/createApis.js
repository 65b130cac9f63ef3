import { createAccountApi } from './accountApi';
import { createApplicationApi } from './applicationApi';
import { createAuthApi } from './authApi';
import { createDocumentsApi } from './documentsApi';
import { createFilesApi } from './filesApi';
import { createHomeApi } from './homeApi';
import { createIncidentsApi } from './incidentsApi';
import { createInspectionsApi } from './inspectionsApi';
import { createLedgerApi } from './ledgerApi';
import { createMessagesApi } from './messagesApi';
import { createNotificationsApi } from './notificationsApi';
import { createPaymentsApi } from './paymentsApi';
import { createResidenceApi } from './residenceApi';

export function createApis(httpClient) {
  return {
    accountApi: createAccountApi(httpClient),
    applicationApi: createApplicationApi(httpClient),
    authApi: createAuthApi(httpClient),
    documentsApi: createDocumentsApi(httpClient),
    filesApi: createFilesApi(httpClient),
    homeApi: createHomeApi(httpClient),
    incidentsApi: createIncidentsApi(httpClient),
    inspectionsApi: createInspectionsApi(httpClient),
    ledgerApi: createLedgerApi(httpClient),
    messagesApi: createMessagesApi(httpClient),
    notificationsApi: createNotificationsApi(httpClient),
    paymentsApi: createPaymentsApi(httpClient),
    residenceApi: createResidenceApi(httpClient),
  };
}
