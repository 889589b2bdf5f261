import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { useSelector } from 'react-redux';

import { Side } from './Side';
import { Button, Grid, Screen, Text, View } from '../../../components';
import { firstChoices, mergeItem, pairParts, SIDES } from '../../../modules/conflicts';
import { formatMoment } from '../../../modules/days';
import { titleOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { selectHousehold, vault } from '../../../store';
import { style } from '../Conflict.style';
import { useSettle } from '../modules/useSettle';

const { conflict } = TEXT.sync;

const Comparison = ({ copy, mayEdit, original }) => {
  const settle = useSettle(copy);
  const { names } = useSelector(selectHousehold);
  const pairs = pairParts(original, copy);
  const [choices, setChoices] = useState(() => firstChoices(pairs));

  const versions = { copy, original };
  const mayMerge = mayEdit && copy.kind === 'item';
  const same = pairs.filter(({ differs }) => !differs).map(({ label }) => label);
  const open = pairs.filter(({ id }) => !choices[id]).length;
  const authorOf = (side) => names[versions[side].author] ?? TEXT.vault.someone;

  const save = (data) =>
    settle(() => vault.resolveConflict(copy.id, data), { message: conflict.saved, survivor: original.id });

  const handleBoth = () => settle(() => vault.resolveConflict(copy.id), { message: conflict.kept, survivor: copy.id });

  return (
    <Screen
      footer={
        mayMerge && (
          <Button accent disabled={open > 0} onPress={() => save(mergeItem(original, copy, choices))}>
            {open > 0 ? conflict.choose(open) : conflict.merge}
          </Button>
        )
      }
      subtitle={titleOf(original)}
      title={conflict.title}
    >
      <Grid>
        {SIDES.map((side) => (
          <View key={side}>
            <Text bold caption>
              {conflict[side]}
            </Text>
            <Text caption muted>
              {conflict.by(authorOf(side), formatMoment(versions[side].at))}
            </Text>
          </View>
        ))}
      </Grid>
      {pairs
        .filter(({ differs }) => differs)
        .map((pair) => (
          <View aria-label={pair.label} key={pair.id} role="group" style={style.pair}>
            <Text aria-level={2} heading serif subtitle>
              {pair.label}
            </Text>
            {SIDES.map((side) => (
              <Side
                author={authorOf(side)}
                chosen={choices[pair.id] === side}
                key={side}
                pair={pair}
                side={side}
                onChoose={mayMerge ? () => setChoices({ ...choices, [pair.id]: side }) : undefined}
              />
            ))}
          </View>
        ))}
      <Text caption muted>
        {[same.length > 0 && conflict.same(same), mayEdit ? mayMerge && conflict.files : conflict.viewOnly]
          .filter(Boolean)
          .join(' ')}
      </Text>
      {mayEdit && (
        <View style={style.pair}>
          {SIDES.map((side) => (
            <Button key={side} outlined onPress={() => save(versions[side].data)}>
              {conflict.keep[side]}
            </Button>
          ))}
          <Button outlined onPress={handleBoth}>
            {conflict.both}
          </Button>
        </View>
      )}
    </Screen>
  );
};

Comparison.propTypes = {
  copy: PropTypes.object.isRequired,
  mayEdit: PropTypes.bool,
  original: PropTypes.object.isRequired,
};

export { Comparison };
