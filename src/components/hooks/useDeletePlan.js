import { useUndoable } from './useUndoable';
import { titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';

// Moves a checklist, trip, itinerary entry or payment to Trash. Resolves to whether it went.
const useDeletePlan = () => {
  const undoable = useUndoable();

  return (record) =>
    undoable({
      changes: [{ type: 'trash', id: record.id }],
      message: TEXT.plans.deleted(titleOf(record)),
      reverse: [{ type: 'untrash', id: record.id }],
    });
};

export { useDeletePlan };
