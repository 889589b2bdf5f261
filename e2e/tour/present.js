import { join } from 'node:path';

const SIZES = {
  320: { height: 640, width: 320 },
  390: { height: 844, width: 390 },
  laptop: { height: 800, width: 1280 },
  long: { height: 1900, width: 390 },
};

const paint = async (page, dark) => {
  await page.emulateMedia({ colorScheme: dark ? 'dark' : 'light' });
  await page.waitForFunction(
    (wanted) => (getComputedStyle(document.querySelector('main')).backgroundColor === 'rgb(0, 0, 0)') === wanted,
    dark,
  );
};

// The app reads the browser's text size when its theme is built, so a new size needs a change of theme to show.
const present = async (page, { dark = false, textScale = 1 } = {}) => {
  const isStale = await page.evaluate(
    ([size, wanted]) => {
      const { style } = document.documentElement;
      const resized = (style.fontSize || '100%') !== size;
      style.fontSize = size;

      return resized && matchMedia('(prefers-color-scheme: dark)').matches === wanted;
    },
    [`${textScale * 100}%`, dark],
  );
  if (isStale) await paint(page, !dark);
  await paint(page, dark);
};

const savePictures = async (page, folder, name) => {
  const size = page.viewportSize();
  const save = async (width, variant) => {
    await page.setViewportSize(SIZES[width]);
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    await page.screenshot({ path: join(folder, `${width}-${variant}`, `${name}.png`) });
  };

  await present(page, { textScale: 2 });
  await save(390, 'large');
  for (const variant of ['dark', 'light']) {
    await present(page, { dark: variant === 'dark' });
    for (const width of [320, 390, 'laptop']) await save(width, variant);
  }
  await save('long', 'light');
  await page.setViewportSize(size);
};

export { present, savePictures };
