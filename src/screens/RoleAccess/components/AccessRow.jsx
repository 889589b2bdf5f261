import PropTypes from 'prop-types';
import React from 'react';

import { LEVELS } from '../../../../protocol/roster';
import { Text, Touch, useMenu, View } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { useTheme } from '../../../theme';
import { style } from '../RoleAccess.style';

const { access: words } = TEXT.family;

const COLUMNS = ['adult', 'teen'];
const GLYPHS = { edit: GLYPH.edit, none: GLYPH.hide, view: GLYPH.show };

const AccessRow = ({ levels, name, teenEdit, onChange }) => {
  useTheme();
  const menu = useMenu();

  const isHeldBack = (role, level) => role === 'teen' && level === 'edit' && !teenEdit;
  const shown = (role) => (isHeldBack(role, levels[role]) ? 'view' : levels[role]);

  const handlePress = async (role) => {
    const options = LEVELS.map((value) => ({
      caption: [words.levelMeans[value], isHeldBack(role, value) && words.turnsOn].filter(Boolean).join(' '),
      glyph: GLYPHS[value],
      selected: value === shown(role),
      text: words.levels[value],
      value,
    }));
    const level = await menu({ options, text: TEXT.common.roles[role], title: name });
    if (level) onChange(role, level);
  };

  return (
    <View style={style.row}>
      <View style={style.name}>
        <Text bold>{name}</Text>
      </View>
      <View style={style.cells}>
        {COLUMNS.map((role) => {
          const level = shown(role);
          const tone = { center: true, onAccent: level === 'edit' };

          return (
            <Touch
              key={role}
              label={words.cell(name, TEXT.common.roles[role], words.levels[level])}
              onPress={() => handlePress(role)}
              style={[style.cell, style[level]]}
            >
              <Text {...tone} tiny>
                {TEXT.common.roles[role]}
              </Text>
              <Text {...tone} bold caption>
                {words.levels[level]}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
};

AccessRow.propTypes = {
  levels: PropTypes.object.isRequired,
  name: PropTypes.string.isRequired,
  teenEdit: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};

export { AccessRow };
