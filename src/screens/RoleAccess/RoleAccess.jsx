import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { AccessRow } from './components/AccessRow';
import {
  Button,
  Screen,
  Toggle,
  useAttempt,
  useBusy,
  useConfirm,
  useLeaveGuard,
  useToast,
  View,
} from '../../components';
import { Rotation } from '../../components/Rotation';
import { TEXT } from '../../modules/strings';
import { selectHousehold, vault } from '../../store';

const { access: words } = TEXT.family;

// Only the cells that were touched are sent, so another admin's change to the rest is kept.
const UNTOUCHED = { access: {} };

const RoleAccess = () => {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const household = useSelector(selectHousehold);
  const [draft, setDraft] = useState(UNTOUCHED);

  const teenEdit = draft.teenEdit ?? household.teenEdit;
  const levelsOf = ({ access, id }) => ({ ...access, ...draft.access[id] });
  const dirty =
    teenEdit !== household.teenEdit ||
    household.categories.some(({ access, id }) =>
      Object.entries(draft.access[id] ?? {}).some(([role, level]) => access[role] !== level),
    );

  const handleLevel = (id, role, level) =>
    setDraft((before) => ({
      access: { ...before.access, [id]: { ...before.access[id], [role]: level } },
      teenEdit: (role === 'teen' && level === 'edit') || before.teenEdit,
    }));

  const [handleSave, saving] = useBusy(async () => {
    const losing = household.members.filter(({ id, role }) =>
      household.categories.some((category) => category.readers.includes(id) && levelsOf(category)[role] === 'none'),
    );
    if (losing.length > 0 && !(await confirm(words.losing(losing.map(({ name }) => name))))) return;
    if (!(await attempt(() => vault.setAccess(draft))).ok) return;

    setDraft(UNTOUCHED);
    toast(words.saved);
  });

  // This save waits for the server, so nobody is held here for it. A toast tells how it ended.
  useLeaveGuard(dirty && !saving);

  return (
    <Screen
      footer={
        <Button accent disabled={!dirty} onPress={handleSave}>
          {TEXT.common.save}
        </Button>
      }
      subtitle={words.text}
      title={words.title}
    >
      <Rotation />
      <View>
        {household.categories.map((category) => (
          <AccessRow
            key={category.id}
            levels={levelsOf(category)}
            name={TEXT.common.categoryName(category)}
            teenEdit={teenEdit}
            onChange={(role, level) => handleLevel(category.id, role, level)}
          />
        ))}
      </View>
      <Toggle
        caption={words.teenEditCaption}
        label={words.teenEdit}
        value={teenEdit}
        onChange={(value) => setDraft({ ...draft, teenEdit: value })}
      />
    </Screen>
  );
};

export { RoleAccess };
