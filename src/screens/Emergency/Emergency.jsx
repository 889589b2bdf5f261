import PropTypes from 'prop-types';
import React, { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';

import { Entry } from './components/Entry';
import { Missing } from './components/Missing';
import { style } from './Emergency.style';
import { groupsOf } from './modules/groupsOf';
import { DAY_MS } from '../../../protocol/limits';
import { Banner, Choice, Empty, ListScreen } from '../../components';
import { formatDayAt } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectSync } from '../../store';
import { selectEmergency } from '../../store/items';

const ALL = 'all';
const MAX_FILTERS = 20;

const renderItem = ({ item }) => <Entry {...item} />;

const Emergency = ({ navigation }) => {
  const emergency = useSelector(selectEmergency);
  const lastSyncAt = useSelector((state) => selectSync(state).enabled && selectSync(state).lastSyncAt);
  const groups = useMemo(() => groupsOf(emergency), [emergency]);
  const [chosen, setChosen] = useState(ALL);
  const only = groups.find(({ key }) => key === chosen);
  // Shutoffs and contacts already open the list, so the names get the places that show without a swipe.
  const filters = groups.slice(0, MAX_FILTERS).sort((a, b) => b.isPerson - a.isPerson);
  const words = TEXT.vault.emergency;

  return (
    <ListScreen
      actions={[
        groups.length > 0 && {
          glyph: GLYPH.print,
          label: words.print,
          onPress: () => navigation.navigate('handOver', { only: only?.data.map(({ id }) => id), preset: 'emergency' }),
        },
      ]}
      after={only ? null : <Missing emergency={emergency} />}
      empty={<Empty glyph={GLYPH.emergency} text={words.emptyText} title={words.empty} />}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      renderItem={renderItem}
      sections={only ? [only] : groups}
      title={words.title}
    >
      {lastSyncAt > 0 && Date.now() - lastSyncAt > DAY_MS && (
        <Banner glyph={GLYPH.offline} text={words.lastSync(formatDayAt(lastSyncAt))} />
      )}
      {groups.length > 1 && (
        <ScrollView
          contentContainerStyle={style.filters}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={style.strip}
        >
          <Choice
            hideLabel
            label={words.show}
            options={[
              { text: words.all, value: ALL },
              ...filters.map(({ key, title }) => ({ text: title, value: key })),
            ]}
            value={only ? chosen : ALL}
            onChange={setChosen}
          />
        </ScrollView>
      )}
    </ListScreen>
  );
};

Emergency.propTypes = { navigation: PropTypes.object.isRequired };

export { Emergency };
