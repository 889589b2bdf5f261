import { style } from './dom.style';

// iOS draws nothing on a canvas of more than 16 million pixels.
const MOST_PIXELS = 12_000_000;

// Resolves to a new canvas of the page, as sharp as `width` CSS pixels need.
const drawPage = async (page, width, signal) => {
  const natural = page.getViewport({ scale: 1 });
  const sharp = (width * devicePixelRatio) / natural.width;
  const scale = Math.min(sharp, Math.sqrt(MOST_PIXELS / (natural.width * natural.height)));
  const viewport = page.getViewport({ scale });
  const canvas = Object.assign(document.createElement('canvas'), { height: viewport.height, width: viewport.width });
  Object.assign(canvas.style, style.canvas);

  signal.throwIfAborted();
  const task = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => task.cancel());
  await task.promise;

  return canvas;
};

const textOf = async (page) =>
  (await page.getTextContent()).items.map(({ hasEOL, str }) => (hasEOL ? `${str} ` : str)).join('');

export { drawPage, textOf };
