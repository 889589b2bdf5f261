// Two screens print, and what both import directly would load with the first screen.
const printable = async (sheet) => (await import('./page.js')).pageOf(sheet);

export { printable };
