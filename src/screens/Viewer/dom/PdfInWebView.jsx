'use dom';

import React from 'react';

// iOS's web view may not start a worker from the app's files, and importing the parser makes pdf.js run it in the
// page. The page has a process of its own, so a heavy document does not hold up the app.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

import { PdfView } from './PdfView';

const PdfInWebView = (props) => <PdfView {...props} />;

// Expo takes a DOM component only as a default export.
export default PdfInWebView;
