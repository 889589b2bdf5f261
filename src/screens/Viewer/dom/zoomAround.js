// Resizes the content, and scrolls so that what was at `point`, or in the middle, stays there.
const zoomAround = (scroller, zoom, point) => {
  const frame = scroller.getBoundingClientRect();
  const [x, y] = point ?? [frame.x + frame.width / 2, frame.y + frame.height / 2];
  const before = scroller.firstChild.getBoundingClientRect();

  scroller.style.setProperty('--zoom', zoom);

  const after = scroller.firstChild.getBoundingClientRect();
  scroller.scrollBy(
    after.x + ((x - before.x) / before.width) * after.width - x,
    after.y + ((y - before.y) / before.height) * after.height - y,
  );
};

export { zoomAround };
