import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { useMenu } from './index';
import { GLYPH } from '../../modules/icons';
import { titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectChecklists } from '../../store/plans';

// Starts a checklist from blank or from a copy; as the packing list of `trip`, if one is given.
const useNewChecklist = (trip) => {
  const menu = useMenu();
  const navigation = useNavigation();
  const sources = useSelector(selectChecklists).filter(({ data }) => data);

  const start = (copy) => navigation.navigate('editChecklist', { copy, trip });

  return () => {
    if (!sources.length) return start();
    const copies = sources.map((source) => ({
      glyph: GLYPH.duplicate,
      text: TEXT.plans.copyOf(titleOf(source)),
      onPress: () => start(source.id),
    }));

    menu({
      title: TEXT.plans.newChecklist,
      options: [{ glyph: GLYPH.add, text: TEXT.plans.blank, onPress: () => start() }, ...copies],
    });
  };
};

export { useNewChecklist };
