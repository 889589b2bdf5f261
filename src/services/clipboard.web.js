import { CLIPBOARD_MS } from './clipboard.constants';

// The time to clear at outlives a reload. What was copied is never stored.
const DEADLINE = 'clipboardClearAt';

let timer;

const clearWhenDue = async () => {
  const clearAt = sessionStorage.getItem(DEADLINE);
  if (!clearAt) return;

  clearTimeout(timer);
  if (Date.now() < Number(clearAt)) {
    timer = setTimeout(clearWhenDue, Number(clearAt) - Date.now());
    return;
  }

  // A browser refuses while another window has the focus, and Safari until a tap. The deadline then stays.
  const [{ status }] = await Promise.allSettled([navigator.clipboard.writeText('')]);
  if (status === 'fulfilled' && sessionStorage.getItem(DEADLINE) === clearAt) sessionStorage.removeItem(DEADLINE);
};

const copyBriefly = async (text) => {
  await navigator.clipboard.writeText(text);

  sessionStorage.setItem(DEADLINE, String(Date.now() + CLIPBOARD_MS));
  await clearWhenDue();
};

window.addEventListener('focus', clearWhenDue);
window.addEventListener('pointerup', clearWhenDue, true);
clearWhenDue();

export { copyBriefly };
