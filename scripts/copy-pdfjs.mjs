// Copies the parts of pdf.js that the viewer page loads into the server package, which serves them.
import { cpSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'backend/keyhall/features/documents/viewer/pdfjs';
// The legacy build has the polyfills that older WebViews need.
const COPIED_PATHS = [
  'LICENSE',
  'cmaps',
  'iccs',
  'legacy/build/pdf.min.mjs',
  'legacy/build/pdf.worker.min.mjs',
  'legacy/web/images',
  'legacy/web/pdf_viewer.css',
  'legacy/web/pdf_viewer.mjs',
  'standard_fonts',
  'wasm',
];

const require = createRequire(path.resolve('frontend/package.json'));
const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const copiedPath of COPIED_PATHS) {
  cpSync(path.join(packageDirectory, copiedPath), path.join(OUTPUT_DIRECTORY, copiedPath), {
    recursive: true,
  });
}
