import PropTypes from 'prop-types';
import React, { useState } from 'react';
import { Platform } from 'react-native';
import { useSelector } from 'react-redux';

import { Overview } from './components/Overview';
import { Result } from './components/Result';
import { Search } from './components/Search';
import { SearchSummary } from './components/SearchSummary';
import { Shortcuts } from './components/Shortcuts';
import { useSearch } from './modules/useSearch';
import { ListScreen, Section } from '../../components';
import { useAddItem } from '../../components/itemHooks';
import { ItemRow } from '../../components/ItemRow';
import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { selectHousehold } from '../../store';
import { selectEditableCategories, selectPinned } from '../../store/items';

const FEW_PINNED = 4;

const Home = ({ navigation }) => {
  const addItem = useAddItem();
  const household = useSelector(selectHousehold);
  const canAdd = useSelector(selectEditableCategories).length > 0;
  const pinned = useSelector(selectPinned);
  const [query, setQuery] = useState('');
  const [allPinned, setAllPinned] = useState(false);
  const { found, prepare } = useSearch(query);
  const { category, home, showAll } = TEXT.vault;

  const morePinned = pinned.length > FEW_PINNED && {
    text: allPinned ? home.showFewer : showAll(pinned.length),
    onPress: () => setAllPinned(!allPinned),
  };

  return (
    <ListScreen
      actions={[
        canAdd && { glyph: GLYPH.add, label: category.add, solid: true, onPress: () => addItem({}) },
        { glyph: GLYPH.settings, label: home.settings, onPress: () => navigation.navigate('settings') },
      ]}
      after={found ? null : <Overview />}
      data={found?.items ?? (allPinned ? pinned : pinned.slice(0, FEW_PINNED))}
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      maxToRenderPerBatch={5}
      renderItem={({ item }) => (found ? <Result item={item} terms={found.terms} /> : <ItemRow item={item} />)}
      title={household?.name ?? home.tab}
      // Each keystroke draws every mounted result again, so few are kept beyond the screen.
      windowSize={3}
    >
      <Search onChange={setQuery} onFocus={prepare} />
      {found ? <SearchSummary found={found} /> : <Shortcuts />}
      {!found && pinned.length > 0 && <Section action={morePinned || undefined} title={home.pinned} />}
    </ListScreen>
  );
};

Home.propTypes = { navigation: PropTypes.object.isRequired };

export { Home };
