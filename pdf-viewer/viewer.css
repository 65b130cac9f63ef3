@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  /* The page handles a pinch itself, so that pdf.js redraws sharp text at the new scale. */
  touch-action: pan-x pan-y;
}

.pdfViewer {
  /* Clears the app's zoom controls. */
  padding-bottom: 110px;
}
