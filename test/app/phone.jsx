import { randomUUID } from 'node:crypto';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createFakePushGateway } from '../../dev/fakePushGateway';
import { createMemoryMediaPicker } from './mediaPicker';
import { network } from './network';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** `files` maps "<kept, temporary or attachments>/<id>/<name>" to the file's bytes. */
function createMemoryFileTransfer() {
  const files = new Map();
  const listUris = (prefix) => [...files.keys()].filter((uri) => uri.startsWith(prefix));

  return {
    files,
    findKeptFile: async (fileKey) => listUris(`kept/${fileKey}/`)[0] ?? null,
    async downloadFile({ fileKey = randomUUID(), url, name, isKeptOffline }) {
      const uri = `${isKeptOffline ? 'kept' : 'temporary'}/${fileKey}/${name}`;
      const response = await fetch(url);
      files.set(uri, Buffer.from(await response.arrayBuffer()));
      return uri;
    },
    async uploadFile({ url, headers, file, onProgress }) {
      const body = new FormData();
      body.append('name', file.name);
      body.append('file', new Blob([files.get(file.uri)], { type: file.contentType }));
      onProgress(0.5);
      const response = await fetch(new Request(url, { method: 'POST', headers, body }));
      return { status: response.status, headers: {}, body: await response.text() };
    },
    async writeTemporaryFile(base64) {
      const uri = `temporary/${randomUUID()}/generated`;
      files.set(uri, Buffer.from(base64, 'base64'));
      return { uri, byteCount: files.get(uri).length };
    },
    resolveAttachmentUri: (storedUri) => storedUri,
    hasFile: async (uri) => files.has(uri),
    readBase64: async (uri) => files.get(uri).toString('base64'),
    readBytes: async (uri) => files.get(uri),
    saveFile: jest.fn(async () => true),
    shareFile: jest.fn(),
    deleteFile: async (uri) => files.delete(uri),
    deleteTemporaryFiles: async () => listUris('temporary/').forEach((uri) => files.delete(uri)),
    deleteAllFiles: async () => files.clear(),
  };
}

/** In-memory adapters. They keep their contents across `restartApp`, as a phone does. */
export function createPhone() {
  const storage = createMemoryStorage();
  const pdfMessages = [];
  const fileTransfer = createMemoryFileTransfer();

  function PdfWebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: (text) => pdfMessages.push(JSON.parse(text)) }));
    return <View testID="pdf-web-view" {...props} />;
  }

  return {
    apiUrl: process.env.TEST_API_URL,
    linkPrefixes: [],
    storage,
    pushGateway: createFakePushGateway(storage),
    secureStorage: createMemoryStorage(),
    setNativeAppearance: jest.fn(),
    networkMonitor: network,
    copyText: jest.fn(),
    openCalendarForm: jest.fn(async () => 'saved'),
    fileTransfer,
    mediaPicker: createMemoryMediaPicker(fileTransfer.files),
    CheckoutWebView: (props) => <View testID="checkout-web-view" {...props} />,
    PdfWebView,
    pdfMessages,
  };
}
