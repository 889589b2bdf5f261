import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { style } from './PaymentView.style';
import { Button, Card, Screen, Text, useConfirm } from '../../../components';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { useUndoable } from '../../../components/hooks/useUndoable';
import { ItemFields } from '../../../components/ItemFields';
import { formatAmount } from '../../../modules/amounts';
import { formatDay, today } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { markPaid, undoPaid } from '../../../modules/payments';
import { TEXT } from '../../../modules/strings';
import { selectCategory } from '../../../store';

const PaymentView = ({ header, mayEdit, record }) => {
  const category = useSelector((state) => selectCategory(state, record.category));
  const confirm = useConfirm();
  const undoable = useUndoable();
  const { data } = record;

  const handlePaid = async () => {
    // A double tap, or a second person a moment later, would otherwise skip a payment.
    const again = {
      action: TEXT.plans.paidAgainAction,
      text: TEXT.plans.paidAgainText(formatDay(data.nextDue)),
      title: TEXT.plans.paidAgain,
    };
    if (data.lastPaidAt === today() && !(await confirm(again))) return;
    const paid = markPaid(record);

    await undoable({
      changes: [paid],
      message: TEXT.plans.paid(formatDay(paid.set.nextDue)),
      reverse: [undoPaid(paid, record)],
    });
  };

  const fact = (label, value, kind = 'choice') => ({ kind, label, value });
  const fields = [
    fact(TEXT.plans.nextDue, data.nextDue, 'date'),
    fact(TEXT.plans.lastPaid, data.lastPaidAt, 'date'),
    fact(TEXT.plans.reminder, TEXT.plans.reminderIs(data.remindDaysBefore)),
    fact(TEXT.plans.category, category && TEXT.common.categoryName(category)),
    fact(TEXT.plans.note, data.note, 'long'),
  ];

  const footer = (
    <Button accent glyph={GLYPH.check} onPress={handlePaid}>
      {TEXT.plans.markPaid}
    </Button>
  );

  return (
    <Screen {...header} footer={mayEdit ? footer : undefined}>
      <ConflictNotice record={record} />
      <Card>
        <Text bold selectable title>
          {formatAmount(data)}
        </Text>
        <Text caption muted>{`${TEXT.plans.frequencies[data.frequency]} · ${TEXT.plans.kinds[data.kind]}`}</Text>
      </Card>
      <Card style={style.facts}>
        <ItemFields data={{ fields }} />
      </Card>
    </Screen>
  );
};

PaymentView.propTypes = {
  header: PropTypes.object.isRequired,
  mayEdit: PropTypes.bool,
  record: PropTypes.object.isRequired,
};

export { PaymentView };
