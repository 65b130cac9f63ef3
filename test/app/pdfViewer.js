import { fireEvent, screen } from '@testing-library/react-native';

export async function sendPdfViewerMessage(message) {
  fireEvent(await screen.findByTestId('pdf-web-view'), 'message', JSON.stringify(message));
}

/** Simulates the viewer page, and returns the bytes that the app gave it to display. */
export async function loadDisplayedPdf(phone) {
  await sendPdfViewerMessage({ type: 'ready' });
  await sendPdfViewerMessage({ type: 'position', pageNumber: 1, pageCount: 1 });
  await sendPdfViewerMessage({ type: 'loaded' });

  const chunks = phone.pdfMessages.splice(0).filter((message) => message.type === 'chunk');
  return Buffer.concat(chunks.map((chunk) => Buffer.from(chunk.base64, 'base64')));
}
