import { createStores } from '../stores/createStores';
import { createApis } from './api/createApis';
import { createPersistOptions } from './cachePersistence';
import { createFileLibrary } from './fileLibrary';
import { createHttpClient } from './httpClient';
import { createQueryClient } from './queryCache';
import { createSessionManager } from './sessionManager';
import { createUploader } from './uploader';

/** Builds the stores and clients of one app instance. `useServices` returns the result. */
export function createServices(adapters) {
  const { apiUrl, storage, secureStorage, fileTransfer } = adapters;
  const stores = createStores(storage);
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(storage);

  const httpClient = createHttpClient({
    apiUrl,
    sessionStore: stores.sessionStore,
    connectivityStore: stores.connectivityStore,
    onUnauthorized: () => sessionManager.clearLocalSession(),
  });
  const apis = createApis(httpClient);
  const sessionManager = createSessionManager({
    stores,
    authApi: apis.authApi,
    queryClient,
    persister: persistOptions.persister,
    secureStorage,
    fileTransfer,
  });
  const fileLibrary = createFileLibrary({ filesApi: apis.filesApi, fileTransfer });
  const uploader = createUploader({ httpClient, fileTransfer });

  return {
    ...adapters,
    ...stores,
    ...apis,
    httpClient,
    queryClient,
    persistOptions,
    sessionManager,
    fileLibrary,
    uploader,
  };
}
