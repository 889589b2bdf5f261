import { name as nameSchema } from '../../../protocol/schemas';
import { TEXT } from '../../modules/strings';
import { vault } from '../../store';
import { useAttempt, usePrompt } from '../hooks';

const validate = (text) => !nameSchema.safeParse(text.trim()).success && TEXT.account.name.error;

const useRename = () => {
  const attempt = useAttempt();
  const prompt = usePrompt();

  // A failed save asks again, with what was typed.
  const rename = async (value, text) => {
    const { nameLabel: label } = TEXT.account.create;
    const typed = await prompt({ label, text, title: TEXT.family.settings.rename, validate, value });

    if (typed) await attempt(() => vault.renameHousehold(typed.trim()), { onError: (why) => rename(typed, why) });
  };

  return rename;
};

export { useRename };
