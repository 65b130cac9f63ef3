<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:"
    />
    <title>PDF</title>
    <!-- style -->
  </head>
  <body>
    <div id="container" tabindex="0"><div class="pdfViewer"></div></div>
    <!-- script -->
  </body>
</html>
