// In a worker, pdf.js's parser starts listening by itself.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

// Its image decoders read import.meta.url, which Expo compiles to this global and sets up only in the page.
globalThis.__ExpoImportMetaRegistry = { url: globalThis.location.href };
