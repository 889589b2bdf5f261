const loadPdfView = async () => (await import('../dom/PdfInBrowser')).PdfInBrowser;

export { loadPdfView };
