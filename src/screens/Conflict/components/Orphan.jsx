import PropTypes from 'prop-types';
import React from 'react';

import { Banner, Button, Screen } from '../../../components';
import { RecordParts } from '../../../components/RecordParts';
import { GLYPH } from '../../../modules/icons';
import { titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { vault } from '../../../store';
import { useSettle } from '../modules/useSettle';

const { conflict } = TEXT.sync;

const Orphan = ({ copy, mayEdit }) => {
  const settle = useSettle(copy);
  const { id } = copy;

  const handleKeep = () => settle(() => vault.resolveConflict(id), { message: conflict.saved, survivor: id });

  const handleDelete = () =>
    settle(() => vault.apply([{ id, type: 'trash' }]), { message: TEXT.plans.deleted(titleOf(copy)) });

  return (
    <Screen title={titleOf(copy)}>
      <Banner glyph={GLYPH.conflict} text={conflict.orphan} />
      <RecordParts record={copy} />
      {mayEdit && (
        <>
          <Button accent onPress={handleKeep}>
            {conflict.keepCopy}
          </Button>
          <Button danger onPress={handleDelete}>
            {conflict.deleteCopy}
          </Button>
        </>
      )}
    </Screen>
  );
};

Orphan.propTypes = { copy: PropTypes.object.isRequired, mayEdit: PropTypes.bool };

export { Orphan };
