<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <meta name="referrer" content="no-referrer" />
    <title>Document</title>
    <link rel="stylesheet" href="pdfjs/legacy/web/pdf_viewer.css" />
    <link rel="stylesheet" href="viewer.css" />
  </head>
  <body>
    <div id="container" role="main" tabindex="0"><div class="pdfViewer"></div></div>
    <script type="module" src="viewer.mjs"></script>
  </body>
</html>
