import { useAttempt } from './useAttempt';
import { useMenu } from './useMenu';
import { useSignedIn } from './useSignedIn';
import { useToast } from './useToast';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { vault } from '../../store';

const { settings } = TEXT.sync;

const OPTIONS = [
  { caption: settings.keepCaption, glyph: GLYPH.offline, text: settings.keep, value: 'keep' },
  { caption: settings.eraseCaption, danger: true, glyph: GLYPH.delete, text: settings.erase, value: 'erase' },
];

const useSyncSwitch = () => {
  const attempt = useAttempt();
  const menu = useMenu();
  const signedIn = useSignedIn();
  const toast = useToast();

  const turnOn = async () => (await signedIn()) && attempt(() => vault.setSync(true));

  const turnOff = async () => {
    const choice = await menu({ options: OPTIONS, text: settings.offText, title: settings.offTitle });
    const erase = choice === 'erase';
    if (!choice || (erase && !(await signedIn()))) return;

    const { ok } = await attempt(() => vault.setSync(false, { erase }));
    if (ok && erase) toast(settings.erased);
  };

  return (enabled) => (enabled ? turnOn() : turnOff());
};

export { useSyncSwitch };
