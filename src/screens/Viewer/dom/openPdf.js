import { getDocument, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.min.mjs';

const fetchBytes = async (url) => new Uint8Array(await (await fetch(await url)).arrayBuffer());

// Pages are only ever drawn. pdf.js's script sandbox and its layer of links and forms are not in the app, so a PDF can
// run nothing and lead nowhere. Gives pdf.js's loading task, which parses in the worker at `port` if there is one.
const openPdf = async ({ assetUrl, fileUrl, password, onStatus }, port) => {
  class BinaryDataFactory {
    fetch({ filename }) {
      return fetchBytes(assetUrl(filename)).catch((error) => {
        onStatus({ partial: true });
        throw error;
      });
    }
  }

  // Its warnings quote from the document, and nothing from the vault goes into a log.
  const verbosity = VerbosityLevel.ERRORS;

  const worker = port && PDFWorker.create({ port, verbosity });

  return getDocument({ BinaryDataFactory, data: await fetchBytes(fileUrl()), password, verbosity, worker });
};

export { openPdf };
