import { dequal } from 'dequal';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';

import { checkForm } from '../../modules/planForms';
import { TEXT } from '../../modules/strings';
import { selectRecord, vault } from '../../store';
import { selectEditableCategories } from '../../store/items';
import { useAttempt, useBusy, useLeaveGuard, useLeaveScreen, useToast } from '../hooks';

// The form for a new record that starts as `blank()`, or for the record `id`. `schemaFor` is given the data that was
// opened. Until a category is chosen, the first of `suggest(values)`, by id or kind, that can be edited is used.
const usePlanForm = ({ blank, id, kind, parent, schemaFor, suggest = () => [], onSaved }) => {
  const attempt = useAttempt();
  const categories = useSelector(selectEditableCategories);
  const leaveScreen = useLeaveScreen();
  const toast = useToast();

  // An edit is based on what was opened, whatever arrives meanwhile.
  const [opened] = useState(useSelector((state) => selectRecord(state, id)));
  const [initial] = useState(() => opened?.data ?? blank());
  const [values, setValues] = useState(initial);
  const [chosen, setChosen] = useState(opened?.category);
  const [tried, setTried] = useState(false);

  const suggested = suggest(values).map((key) => categories.find((each) => each.id === key || each.kind === key));
  const category = chosen ?? (suggested.find(Boolean) ?? categories[0])?.id;
  const check = () => checkForm(schemaFor(opened?.data), values);
  const errors = (tried && check().errors) || {};

  const changesFor = (data) => {
    if (!opened) return [{ type: 'create', id: vault.newId(), kind, data, ...(parent ? { parent } : { category }) }];

    return [
      category !== opened.category && { type: 'move', id, category },
      !dequal(data, opened.data) && { type: 'edit', id, kind, data, base: opened.data },
    ].filter(Boolean);
  };

  const leave = () => {
    release();
    leaveScreen();
  };

  const [save, saving] = useBusy(async () => {
    const { data } = check();
    setTried(true);
    if (!data) return;

    const changes = changesFor(data);
    if (changes.length) {
      const { ok, value } = await attempt(() => vault.apply(changes));
      if (!ok) return;
      if (value.copies[id]) toast(TEXT.plans.savedAsCopy);
    }
    leave();
    onSaved?.();
  });

  const release = useLeaveGuard(!dequal(values, initial) || chosen !== opened?.category, { saving });

  const update = useCallback((change) => setValues((current) => ({ ...current, ...change(current) })), []);

  const field = (name) => ({
    error: errors[name],
    value: `${values[name] ?? ''}`,
    onChange: (value) => update(() => ({ [name]: value })),
  });

  const categoryField = parent
    ? undefined
    : {
        options: categories.map((each) => ({ text: TEXT.common.categoryName(each), value: each.id })),
        value: category,
        onChange: setChosen,
      };

  return { categoryField, errors, field, leave, opened, save, update, values };
};

export { usePlanForm };
