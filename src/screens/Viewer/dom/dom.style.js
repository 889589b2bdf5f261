// Plain CSS: on a phone these parts run in a web view, away from the app's theme. Paper is white in both themes.
const style = {
  // A touch that began on a canvas would be lost when a sharper one replaces it.
  canvas: { height: '100%', inset: 0, pointerEvents: 'none', position: 'absolute', width: '100%' },
  page: (aspectRatio) => ({ aspectRatio, background: '#FFFFFF', position: 'relative' }),
  pages: { boxSizing: 'border-box', display: 'grid', gap: 8, padding: 8, width: 'calc(var(--zoom) * 100cqw)' },
  picture: (ratio) => ({
    background: '#FFFFFF',
    display: 'block',
    visibility: ratio ? 'visible' : 'hidden',
    width: `calc(var(--zoom) * min(100cqw, ${ratio ?? 1} * 100cqh))`,
  }),
  scroller: {
    containerType: 'size',
    display: 'flex',
    inset: 0,
    overflow: 'auto',
    overflowAnchor: 'none',
    overscrollBehavior: 'contain',
    position: 'absolute',
    touchAction: 'pan-x pan-y',
    userSelect: 'none',
    WebkitTouchCallout: 'none',
    WebkitUserSelect: 'none',
  },
  spoken: { clipPath: 'inset(50%)', height: 1, margin: 0, overflow: 'hidden', position: 'absolute', width: 1 },
  zoomed: { flex: 'none', margin: 'auto' },
};

export { style };
