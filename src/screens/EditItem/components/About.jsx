import PropTypes from 'prop-types';
import React, { memo } from 'react';
import { useSelector } from 'react-redux';

import { Button, Field, View } from '../../../components';
import { fold } from '../../../modules/search/fold';
import { TEXT } from '../../../modules/strings';
import { selectSubjects } from '../../../store/items';
import { style } from '../EditItem.style';

const FEW_NAMES = 6;

// Offering the names in use keeps one person on one emergency card.
const About = memo(function About({ value, onChange, ...others }) {
  const subjects = useSelector(selectSubjects);
  const typed = fold(value);
  const names = subjects.filter((name) => name !== value && fold(name).startsWith(typed)).slice(0, FEW_NAMES);

  return (
    <View>
      <Field
        autoCapitalize="words"
        {...others}
        label={TEXT.vault.form.aboutLabel}
        placeholder={TEXT.vault.form.aboutHint}
        value={value}
        onChange={onChange}
      />
      {names.length > 0 && (
        <View style={style.names}>
          {names.map((name) => (
            <Button key={name} outlined small onPress={() => onChange(name)}>
              {name}
            </Button>
          ))}
        </View>
      )}
    </View>
  );
});

About.propTypes = { value: PropTypes.string.isRequired, onChange: PropTypes.func.isRequired };

export { About };
