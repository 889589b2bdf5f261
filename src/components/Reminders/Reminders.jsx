import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectLive, vault } from '../../store';
import { selectReadablePayments } from '../../store/plans';
import { checkPermission, clearReminders, scheduleReminders, selectPermission } from '../../store/reminders';
import { useReturns } from '../hooks/useReturns';

// A sync arrives in pages, and an import in batches.
const SETTLE_MS = 300;

const Reminders = () => {
  const dispatch = useDispatch();
  const items = useSelector((state) => selectLive(state, 'item'));
  const payments = useSelector(selectReadablePayments);
  const permission = useSelector(selectPermission);
  const returns = useReturns();

  useEffect(() => {
    dispatch(checkPermission());
  }, [dispatch, returns]);

  useEffect(() => {
    if (permission !== 'granted') return undefined;
    const timer = setTimeout(() => dispatch(scheduleReminders({ items, payments })), SETTLE_MS);

    return () => clearTimeout(timer);
  }, [dispatch, items, payments, permission, returns]);

  // Android also unmounts the app when it closes its window, and reminders must outlive that.
  useEffect(
    () => () => {
      if (vault.getState().stage !== 'ready') dispatch(clearReminders());
    },
    [dispatch],
  );

  return null;
};

export { Reminders };
