import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Banner, Button, Empty, Screen, useAttempt, useConfirm, useMenu, useToast } from '../../components';
import { useLeaveScreen } from '../../components/hooks/useLeaveScreen';
import { RecordParts } from '../../components/RecordParts';
import { GLYPH } from '../../modules/icons';
import { audienceOf, titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectAccount, selectHousehold, selectSync, vault } from '../../store';
import { selectEditableCategories } from '../../store/items';

const { kinds, refused: words, sections, ways } = TEXT.sync;

// Another category would not help with these, and these kinds have no category of their own to change.
const SAME_ANYWHERE = ['limit', 'storage', 'too-large'];
const FIXED_KINDS = ['name', 'tick'];

const Refused = ({ navigation, route }) => {
  const { id } = route.params;
  const attempt = useAttempt();
  const confirm = useConfirm();
  const menu = useMenu();
  const leave = useLeaveScreen();
  const toast = useToast();
  const { member } = useSelector(selectAccount);
  const household = useSelector(selectHousehold);
  const categories = useSelector(selectEditableCategories);
  const change = useSelector((state) => selectSync(state).refused.find((each) => each.id === id));

  if (!change)
    return (
      <Screen>
        <Empty glyph={GLYPH.done} text={words.goneText} title={words.gone} />
      </Screen>
    );

  const { kind, reason } = change;
  const mayRefile = categories.length > 0 && !SAME_ANYWHERE.includes(reason) && !FIXED_KINDS.includes(kind);

  const handleRefile = async () => {
    const options = categories.map((category) => ({
      caption: audienceOf(household, member, category),
      glyph: GLYPH.category[category.kind],
      text: TEXT.common.categoryName(category),
      value: category,
    }));
    const category = await menu({ options, title: words.refile });
    if (!category || !(await attempt(() => vault.refile(id, category.id))).ok) return;

    toast(words.refiled(TEXT.common.categoryName(category)));
    leave();
  };

  const handleDiscard = async () => {
    if (!(await confirm({ ...words.discard, danger: true }))) return;
    if ((await attempt(() => vault.discard(id))).ok) leave();
  };

  return (
    <Screen subtitle={sections.refused} title={titleOf(change) || kinds[kind]}>
      <Banner error {...(household ? words.why(reason) : words.noHousehold)} />
      <RecordParts record={change} />
      {household && reason === 'limit' && (
        <Button accent onPress={() => navigation.navigate('paywall')}>
          {ways.paywall}
        </Button>
      )}
      {mayRefile && (
        <Button accent onPress={handleRefile}>
          {words.refile}
        </Button>
      )}
      {household && (
        <Button outlined onPress={() => attempt(() => vault.syncNow())}>
          {TEXT.common.retry}
        </Button>
      )}
      <Button danger onPress={handleDiscard}>
        {TEXT.common.discard}
      </Button>
    </Screen>
  );
};

Refused.propTypes = { navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired };

export { Refused };
