import React from 'react';
import { useSelector } from 'react-redux';

import { ChecklistRow } from '../../components/ChecklistRow';
import { useNewChecklist } from '../../components/hooks/useNewChecklist';
import { PlanList } from '../../components/PlanList';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectChecklists } from '../../store/plans';

const Checklists = () => {
  const checklists = useSelector(selectChecklists);
  const handleAdd = useNewChecklist();

  return (
    <PlanList
      addText={TEXT.plans.newChecklist}
      data={checklists}
      empty={{ glyph: GLYPH.checklist, text: TEXT.plans.checklistsEmptyText, title: TEXT.plans.checklistsEmpty }}
      renderItem={({ item }) => <ChecklistRow record={item} />}
      title={TEXT.plans.checklists}
      onAdd={handleAdd}
    />
  );
};

export { Checklists };
