// Shows the PDF named by the fragment `#file=<url>&page=<number>` and posts JSON to the app:
// {type: 'page', page, pageCount} or {type: 'error', reason}.

// Bounds the memory of one page; pdf.js keeps about ten pages rendered.
const MAX_CANVAS_PIXELS = 2 ** 22;
const SCROLL_END_TOLERANCE_PIXELS = 24;
const REASONS_BY_ERROR_NAME = { InvalidPDFException: 'invalid', PasswordException: 'password' };

const parameters = new URLSearchParams(location.hash.slice(1));
const container = document.getElementById('container');

function postToApp(message) {
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  } else {
    window.parent.postMessage(JSON.stringify(message), '*');
  }
}

function resolveLibraryUrl(path) {
  return new URL(`pdfjs/${path}`, location.href).href;
}

/** A last page that is shorter than the screen never becomes pdf.js's current page. */
function getVisiblePageNumber(viewer) {
  const remainingPixels = container.scrollHeight - container.scrollTop - container.clientHeight;
  return remainingPixels <= SCROLL_END_TOLERANCE_PIXELS
    ? viewer.pagesCount
    : viewer.currentPageNumber;
}

function createViewer({ EventBus, PDFLinkService, PDFViewer, RenderingStates }, pdfjs) {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    imageResourcesPath: resolveLibraryUrl('legacy/web/images/'),
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);

  let reportedPage = 0;
  function reportPage() {
    const page = getVisiblePageNumber(viewer);
    const isRendered = viewer.getPageView(page - 1).renderingState === RenderingStates.FINISHED;
    if (isRendered && page !== reportedPage) {
      reportedPage = page;
      postToApp({ type: 'page', page, pageCount: viewer.pagesCount });
    }
  }
  function fitPageWidth() {
    viewer.currentScaleValue = 'page-width';
  }

  eventBus.on('pagesinit', () => {
    fitPageWidth();
    viewer.currentPageNumber = Math.min(Number(parameters.get('page')) || 1, viewer.pagesCount);
    window.addEventListener('resize', fitPageWidth);
  });
  eventBus.on('updateviewarea', reportPage);
  eventBus.on('pagerendered', reportPage);
  return viewer;
}

async function showDocument(pdfjs, viewer) {
  try {
    const pdf = await pdfjs.getDocument({
      url: parameters.get('file'),
      cMapUrl: resolveLibraryUrl('cmaps/'),
      iccUrl: resolveLibraryUrl('iccs/'),
      standardFontDataUrl: resolveLibraryUrl('standard_fonts/'),
      wasmUrl: resolveLibraryUrl('wasm/'),
      isEvalSupported: false,
    }).promise;
    viewer.linkService.setDocument(pdf);
    viewer.setDocument(pdf);
    await viewer.pagesPromise;
  } catch (error) {
    postToApp({ type: 'error', reason: REASONS_BY_ERROR_NAME[error.name] || 'network' });
  }
}

// The imports are dynamic so that a WebView too old to parse pdf.js still reports an error.
async function startViewer() {
  const pdfjs = await import('./pdfjs/legacy/build/pdf.min.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = resolveLibraryUrl('legacy/build/pdf.worker.min.mjs');
  const components = await import('./pdfjs/legacy/web/pdf_viewer.mjs');
  await showDocument(pdfjs, createViewer(components, pdfjs));
}

startViewer().catch((error) =>
  postToApp({ type: 'error', reason: error.name === 'SyntaxError' ? 'unsupported' : 'network' }),
);
