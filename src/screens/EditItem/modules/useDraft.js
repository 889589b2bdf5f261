import { dequal } from 'dequal';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { useToast } from '../../../components';
import { itemData } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { dropDraft, keepDraft } from '../../../store/drafts';
import { selectCovered } from '../../../store/lock';

const PAUSE_MS = 250;

// The form's state, stored at each pause in typing and at once when the app is left. `close` forgets it for good.
const useDraft = (opened) => {
  const toast = useToast();
  const covered = useSelector(selectCovered);
  const [draft, setDraft] = useState(opened);
  const closed = useRef(false);

  const data = useMemo(() => itemData(draft.form), [draft.form]);
  const edited = !dequal(data, itemData(draft.base));
  const dirty = edited || draft.files.length > 0;

  useEffect(() => {
    const store = () => {
      if (closed.current) return;

      (dirty ? keepDraft(draft) : dropDraft(draft.id)).catch(() => toast(TEXT.vault.form.draftFailed, { error: true }));
    };

    if (covered || !dirty) return store();

    const timer = setTimeout(store, PAUSE_MS);

    return () => clearTimeout(timer);
  }, [covered, dirty, draft, toast]);

  const close = () => {
    closed.current = true;

    return dropDraft(draft.id);
  };

  return { close, data, dirty, draft, edited, setDraft };
};

export { useDraft };
