const loadPdfView = async () => (await import('../dom/PdfInWebView')).default;

export { loadPdfView };
