@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

#container {
  position: absolute;
  inset: 0;
  overflow: auto;
  /* The page handles a pinch itself, so that pdf.js redraws sharp text at the new scale. */
  touch-action: pan-x pan-y;
}

.pdfViewer {
  --paper-margin: 10px;

  box-sizing: border-box;
  width: fit-content;
  min-width: 100%;
  /* The bottom padding clears the app's zoom controls. */
  padding: var(--paper-margin) var(--paper-margin) 110px;
}

.pdfViewer.removePageBorders .page {
  margin-bottom: var(--paper-margin);
  box-shadow: 0 1px 4px rgb(17 24 39 / 18%);
}

/* A form field only displays its value, as it would in print. */
#container .annotationLayer :is(input, textarea, select) {
  appearance: none;
  padding-block: 0;
  border-width: 0;
  line-height: 1;
  opacity: 1;
  pointer-events: none;
}
