import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { Version } from './components/Version';
import { LIMITS } from '../../../protocol/limits';
import {
  Button,
  Empty,
  Row,
  Screen,
  Spinner,
  useAttempt,
  useConfirm,
  useDialog,
  useLeaveScreen,
  useToast,
  View,
} from '../../components';
import { formatMoment } from '../../modules/days';
import { GLYPH } from '../../modules/icons';
import { changedLabels, titleOf } from '../../modules/items';
import { TEXT } from '../../modules/strings';
import { selectCategory, selectHousehold, selectRecord, vault } from '../../store';

const History = ({ route }) => {
  const { id } = route.params;
  const attempt = useAttempt();
  const confirm = useConfirm();
  const dialog = useDialog();
  const leave = useLeaveScreen();
  const toast = useToast();
  const household = useSelector(selectHousehold);
  const item = useSelector((state) => selectRecord(state, id));
  const canEdit = useSelector((state) => selectCategory(state, item?.category))?.level === 'edit';
  const [earlier, setEarlier] = useState();
  const words = TEXT.vault.history;

  useEffect(() => {
    if (item?.data) attempt(() => vault.history(id)).then(({ ok, value }) => (ok ? setEarlier(value) : leave()));
  }, [attempt, id, item, leave]);

  if (!item?.data)
    return (
      <Screen>
        <Empty glyph={GLYPH.trash} text={TEXT.vault.item.goneText} title={TEXT.vault.item.gone} />
      </Screen>
    );

  const byline = ({ at, author }) => `${household.names[author] ?? TEXT.vault.someone} · ${formatMoment(at)}`;

  const apply = async (change, message) => {
    const { ok, value } = await attempt(() => vault.apply([{ id, ...change }]));
    if (!ok) return;

    leave();
    toast(value.copies[id] ? TEXT.vault.form.conflict : message);
  };

  const handleOpen = async (version) => {
    const restore = await dialog(Version, {
      byline: byline(version),
      data: version.data,
      restorable: canEdit && version !== item,
    });
    if (restore) await apply({ type: 'edit', base: item.data, data: version.data }, words.restored);
  };

  const handleClear = async () => {
    const agreed = await confirm({ action: words.clear, danger: true, text: words.clearText, title: words.clearTitle });
    if (agreed) await apply({ type: 'clearHistory' }, words.cleared);
  };

  return (
    <Screen subtitle={titleOf(item)} title={words.title}>
      {!earlier && <Spinner label={TEXT.common.loading} />}
      {earlier?.length === 0 && (
        <Empty glyph={GLYPH.history} text={words.emptyText(LIMITS.history)} title={words.empty} />
      )}
      {earlier?.length > 0 && (
        <View>
          {[item, ...earlier].map((version, index) => (
            <Row
              accent={index === 0}
              caption={byline(version)}
              detail={index === 0 ? words.current : undefined}
              glyph={index === 0 ? GLYPH.check : GLYPH.history}
              key={index}
              title={earlier[index] ? words.changed(changedLabels(earlier[index].data, version.data)) : words.oldest}
              onPress={() => handleOpen(version)}
            />
          ))}
        </View>
      )}
      {earlier?.length > 0 && canEdit && (
        <Button danger onPress={handleClear}>
          {words.clear}
        </Button>
      )}
    </Screen>
  );
};

History.propTypes = { route: PropTypes.object.isRequired };

export { History };
