import PropTypes from 'prop-types';
import React, { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { Picker } from './Picker';
import { Preview } from './Preview';
import { Screen, Spinner } from '../../../components';
import { today } from '../../../modules/days';
import { emergencyGroups, handOverGroups, handOverSheet } from '../../../modules/pages/sheets';
import { TEXT } from '../../../modules/strings';
import { selectHousehold } from '../../../store';
import { selectCovered } from '../../../store/lock';
import { selectReadable } from '../../../store/transfer';
import { useSelection } from '../modules/useSelection';

const { handOver, pages } = TEXT.transfer;

const SheetMaker = ({ emergency, only }) => {
  const covered = useSelector(selectCovered);
  const household = useSelector(selectHousehold);
  const records = useSelector(selectReadable);
  const [selection, change] = useSelection(
    emergency ? 'emergencySheet' : 'handOverSheet',
    emergency ? pages.emergency : handOver.defaultTitle,
  );
  const [previewing, setPreviewing] = useState(emergency);

  // The preview shows secrets as they will print, so it closes when the app is left.
  useEffect(() => {
    if (covered) setPreviewing(false);
  }, [covered]);

  const groups = useMemo(() => {
    const offered = records.filter(({ id, kind }) => (only ? only.includes(id) : ['item', 'checklist'].includes(kind)));

    return (emergency ? emergencyGroups : handOverGroups)(household, offered);
  }, [emergency, household, only, records]);

  if (!selection) {
    return (
      <Screen title={handOver.title}>
        <Spinner label={TEXT.common.loading} />
      </Screen>
    );
  }

  // Whatever is new in Emergency is on its sheet until it is unticked.
  const picks = Object.fromEntries(
    groups
      .flatMap((group) => group.records)
      .map(({ id }) => [id, selection.picks[id] ?? (emergency && [])])
      .filter(([, marks]) => marks),
  );

  return previewing && Object.keys(picks).length > 0 ? (
    <Preview
      sheet={handOverSheet({ ...selection, day: today(), emergency, household, picks, records })}
      onBack={emergency ? undefined : () => setPreviewing(false)}
      onEdit={() => setPreviewing(false)}
    />
  ) : (
    <Picker {...{ groups, picks, records, selection }} onChange={change} onPreview={() => setPreviewing(true)} />
  );
};

SheetMaker.propTypes = { emergency: PropTypes.bool, only: PropTypes.arrayOf(PropTypes.string) };

export { SheetMaker };
