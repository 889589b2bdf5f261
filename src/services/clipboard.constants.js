const CLIPBOARD_MS = 60_000;

export { CLIPBOARD_MS };
