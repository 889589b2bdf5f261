import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React, { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { Columns } from './Columns';
import { Destination } from './Destination';
import { Entry } from './Entry';
import { Banner, Button, ListScreen, Row, Text } from '../../../components';
import { useFetched } from '../../../components/hooks/useFetched';
import { GLYPH } from '../../../modules/icons';
import { defaultCategory, planImport } from '../../../modules/importers';
import { TEXT } from '../../../modules/strings';
import { selectHousehold, selectPlan, selectRecords } from '../../../store';

const { import: words } = TEXT.transfer;
const FIRST_SKIPPED = 5;

const Preview = ({ first, name, read, onBack, onImport }) => {
  const navigation = useNavigation();
  const household = useSelector(selectHousehold);
  const plan = useSelector(selectPlan);
  const records = useSelector(selectRecords);
  const [allSkipped, setAllSkipped] = useState(false);
  const [categoryId, setCategoryId] = useState();
  const [choices, setChoices] = useState();

  const chosen = household.categories.find(({ id }) => id === categoryId) ?? defaultCategory(household.categories);
  const { error, value } = useFetched(
    useCallback(async () => choices && { choices, found: await read(choices) }, [choices, read]),
  );
  const found = value?.found ?? first;
  // Until a correction has been read, the preview still shows what it replaces.
  const outdated = value?.choices !== choices;
  const { fresh, ids, overLimit, skipped } = useMemo(
    () => planImport(found, { chosen, household, plan, records }),
    [chosen, found, household, plan, records],
  );

  const shown = allSkipped ? skipped : skipped.slice(0, FIRST_SKIPPED);
  const sections = [
    { data: shown, more: shown.length < skipped.length, title: words.skipped(skipped.length) },
    { data: fresh, title: words.coming(fresh.length) },
  ];

  return (
    <ListScreen
      footer={
        <Button
          accent
          busy={outdated && !error}
          disabled={!fresh.length || Boolean(overLimit || error)}
          onPress={() => onImport({ files: found.files, fresh, ids })}
        >
          {words.action(fresh.length)}
        </Button>
      }
      initialNumToRender={4}
      keyExtractor={({ row }) => String(row)}
      maxToRenderPerBatch={2}
      renderItem={({ item }) =>
        item.reason ? (
          <Row caption={item.reason} glyph={GLYPH.warning} lines={0} title={words.row(item.row, item.title)} />
        ) : (
          <Entry entry={item} />
        )
      }
      renderSectionFooter={({ section }) =>
        section.more && (
          <Button plain small onPress={() => setAllSkipped(true)}>
            {words.showAll(skipped.length)}
          </Button>
        )
      }
      sections={sections.filter(({ data }) => data.length)}
      subtitle={words.readAs(name, found.source)}
      title={words.previewTitle}
      onBack={onBack}
    >
      {error && <Banner error text={TEXT.transfer.problem(error) ?? TEXT.common.problem(error)} />}
      {overLimit && (
        <Banner
          action={{ text: words.plans, onPress: () => navigation.navigate('paywall', { total: overLimit.total }) }}
          error
          text={words.overLimitText(overLimit)}
          title={words.overLimit}
        />
      )}
      <Destination {...{ chosen, fresh, household }} onChange={setCategoryId} />
      {found.table && <Columns choices={choices} table={found.table} onChange={setChoices} />}
      {found.leftOut.length > 0 && (
        <Text caption muted>
          {words.leftOut(found.leftOut)}
        </Text>
      )}
    </ListScreen>
  );
};

Preview.propTypes = {
  first: PropTypes.object.isRequired,
  name: PropTypes.string.isRequired,
  read: PropTypes.func.isRequired,
  onBack: PropTypes.func.isRequired,
  onImport: PropTypes.func.isRequired,
};

export { Preview };
