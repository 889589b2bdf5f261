import PropTypes from 'prop-types';
import React, { useMemo, useState } from 'react';

import { Pick } from './Pick';
import { Button, Empty, Field, FormCard, ListScreen, SearchBox } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { titleOf } from '../../../modules/items';
import { childrenBy } from '../../../modules/pages/sheets';
import { fold } from '../../../modules/search/fold';
import { TEXT } from '../../../modules/strings';

const { handOver: words } = TEXT.transfer;
const SEARCH_FROM = 12;

const Picker = ({ groups, picks, records, selection, onChange, onPreview }) => {
  const [query, setQuery] = useState('');
  const childrenOf = useMemo(() => childrenBy(records), [records]);

  const sections = useMemo(() => {
    const sought = fold(query.trim());
    const matches = (record) => !sought || fold(titleOf(record)).includes(sought);

    return groups
      .map(({ heading, records: own }) => ({ data: own.filter(matches), title: heading }))
      .filter(({ data }) => data.length);
  }, [groups, query]);

  const picked = Object.keys(picks).length;
  const offered = groups.reduce((sum, group) => sum + group.records.length, 0);

  return (
    <ListScreen
      empty={
        <Empty
          glyph={query ? GLYPH.search : GLYPH.handOver}
          text={query ? words.noMatchText : words.emptyText}
          title={query ? words.noMatch : words.empty}
        />
      }
      extraData={picks}
      footer={
        offered > 0 && (
          <Button accent disabled={!picked} onPress={onPreview}>
            {words.preview(picked)}
          </Button>
        )
      }
      renderItem={({ item }) => (
        <Pick
          files={childrenOf(item.id)}
          marks={picks[item.id]}
          record={item}
          onChange={(marks) => onChange({ picks: { ...selection.picks, [item.id]: marks } })}
        />
      )}
      sections={sections}
      subtitle={words.pickText}
      title={words.title}
    >
      {offered > 0 && (
        <FormCard>
          <Field label={words.sheetTitle} value={selection.title} onChange={(title) => onChange({ title })} />
          <Field label={words.intro} multiline value={selection.intro} onChange={(intro) => onChange({ intro })} />
        </FormCard>
      )}
      {offered >= SEARCH_FROM && <SearchBox label={words.search} value={query} onChange={setQuery} />}
    </ListScreen>
  );
};

Picker.propTypes = {
  groups: PropTypes.array.isRequired,
  picks: PropTypes.object.isRequired,
  records: PropTypes.array.isRequired,
  selection: PropTypes.object.isRequired,
  onChange: PropTypes.func.isRequired,
  onPreview: PropTypes.func.isRequired,
};

export { Picker };
