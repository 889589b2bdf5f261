// In a worker, pdf.js's parser starts listening by itself.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';
