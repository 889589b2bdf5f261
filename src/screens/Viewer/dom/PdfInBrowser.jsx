import React from 'react';

import { PdfView } from './PdfView';

const startWorker = () => new Worker(new URL('./pdfParser', window.location.href));

const PdfInBrowser = (props) => <PdfView {...props} startWorker={startWorker} />;

export { PdfInBrowser };
