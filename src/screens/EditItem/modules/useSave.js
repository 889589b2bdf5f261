import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAttempt, useBusy, useLeaveGuard, useLeaveScreen, useToast } from '../../../components';
import { attachmentChanges, discardAttachments } from '../../../components/AttachmentsField';
import { itemProblems } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';

const useSave = ({ close, data, dirty, draft: { base, category, files, id, isNew }, edited }, onProblem) => {
  const navigation = useNavigation();
  const attempt = useAttempt();
  const leave = useLeaveScreen();
  const toast = useToast();
  const [failure, setFailure] = useState();

  const [save, saving] = useBusy(async () => {
    setFailure(undefined);
    const places = Object.keys(itemProblems(data));
    if (places.length) return onProblem(places.includes('title') ? 'title' : places[0]);

    const change = isNew ? { type: 'create', kind: 'item' } : { type: 'edit', base };
    const changes = [...(isNew || edited ? [{ ...change, category, data, id }] : []), ...attachmentChanges(files, id)];
    const { ok, value } = await attempt(() => vault.apply(changes), { onError: setFailure });
    if (!ok) return;

    await attempt(close);
    release();

    const copy = value.copies[id];
    const { routes } = navigation.getState();
    if (copy) toast(TEXT.vault.form.conflict);
    if (!copy && routes.at(-2)?.params?.id === id) leave();
    else leave('item', { id: copy ?? id });
  });

  const release = useLeaveGuard(dirty, {
    drafted: true,
    saving,
    onDiscard: () => attempt(() => Promise.all([close(), discardAttachments(files)])),
  });

  return { failure, save };
};

export { useSave };
