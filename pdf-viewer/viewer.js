// The app sends "chunk", "open" and "zoom". The page sends "ready", "position", "loaded" and "failed".
import {
  AnnotationEditorType,
  AnnotationMode,
  TouchManager,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { loadDocument } from './loadDocument';
import './viewer.css';

const MAX_ZOOM = 5;
// Matches --paper-margin in viewer.css.
const PAPER_MARGIN_PIXELS = 10;
const REDRAW_DELAY_MS = 300;
// pdf.js keeps ten rendered pages, and iOS limits the total canvas memory of a page.
const MAX_CANVAS_PIXELS = 5 * 1024 * 1024;

const container = document.getElementById('container');
const eventBus = new EventBus();
const linkService = new PDFLinkService({ eventBus, ignoreDestinationZoom: true });
const viewer = new PDFViewer({
  container,
  eventBus,
  linkService,
  removePageBorders: true,
  maxCanvasPixels: MAX_CANVAS_PIXELS,
  // On the canvas, pdf.js omits the value of a multiline field that is lower than its font size.
  annotationMode: AnnotationMode.ENABLE_FORMS,
  annotationEditorMode: AnnotationEditorType.DISABLE,
});
linkService.externalLinkEnabled = false;
linkService.setViewer(viewer);

const chunks = [];
let fitWidthScale = 1;
let screenOffset = { x: 0, y: 0 };

function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function sendPosition() {
  sendMessage({
    type: 'position',
    pageNumber: viewer.currentPageNumber,
    pageCount: viewer.pagesCount,
  });
}

function zoomBy(scaleFactor, origin) {
  const requestedScale = viewer.currentScale * scaleFactor;
  const scale = Math.min(Math.max(requestedScale, fitWidthScale), fitWidthScale * MAX_ZOOM);
  viewer.updateScale({
    scaleFactor: scale / viewer.currentScale,
    origin,
    drawingDelay: REDRAW_DELAY_MS,
  });
}

async function openDocument({ backgroundColor }) {
  document.body.style.backgroundColor = backgroundColor;
  try {
    const pdfDocument = await loadDocument(chunks.splice(0).join(''));
    viewer.setDocument(pdfDocument);
    linkService.setDocument(pdfDocument);
    await viewer.firstPagePromise;
  } catch (error) {
    sendMessage({ type: 'failed', errorName: error.name });
  }
}

function handleMessage(event) {
  const message = JSON.parse(event.data);
  if (message.type === 'chunk') chunks.push(atob(message.base64));
  if (message.type === 'open') openDocument(message);
  if (message.type === 'zoom') zoomBy(message.scaleFactor);
}

function fitPageWidth() {
  viewer.currentScaleValue = 'page-width';
  const paperWidthRatio = 1 - (2 * PAPER_MARGIN_PIXELS) / container.clientWidth;
  // pdf.js rounds a zoomed scale to hundredths, and rounding up would overflow the screen.
  fitWidthScale = Math.floor(viewer.currentScale * paperWidthRatio * 100) / 100;
  viewer.currentScale = fitWidthScale;
  container.scrollTo(0, 0);
}

// A file can load while another screen covers this one, and the container then has no width.
function fitPageWidthOnceVisible() {
  const observer = new ResizeObserver(() => {
    if (container.clientWidth === 0) return;
    observer.disconnect();
    fitPageWidth();
  });
  observer.observe(container);
}

function disableFormFields() {
  for (const field of container.querySelectorAll('input, textarea, select')) field.disabled = true;
}

// pdf.js reports a pinch in screen coordinates, and the app's header moves this page down the screen.
function measureScreenOffset({ touches: [touch] }) {
  screenOffset = { x: touch.screenX - touch.clientX, y: touch.screenY - touch.clientY };
}

function handlePinch([screenX, screenY], previousDistance, distance) {
  zoomBy(distance / previousDistance, [screenX - screenOffset.x, screenY - screenOffset.y]);
}

function reportFirstPage() {
  sendPosition();
  sendMessage({ type: 'loaded' });
}

eventBus.on('pagesinit', fitPageWidthOnceVisible);
eventBus.on('pagerendered', reportFirstPage, { once: true });
eventBus.on('pagechanging', sendPosition);
eventBus.on('annotationlayerrendered', disableFormFields);

container.addEventListener('touchstart', measureScreenOffset, { passive: true });
new TouchManager({
  container,
  signal: new AbortController().signal,
  onPinching: handlePinch,
});

// Android dispatches messages on `document` and iOS on `window`. The capture phase sees both.
window.addEventListener('message', handleMessage, { capture: true });
sendMessage({ type: 'ready' });
