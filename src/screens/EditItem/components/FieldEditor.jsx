import PropTypes from 'prop-types';
import React, { memo, useState } from 'react';

import { TextEditor } from './TextEditor';
import { Choice, DateField, FieldRow, IconButton, View } from '../../../components';
import { useReveal } from '../../../components/itemHooks';
import { Masked } from '../../../components/Masked';
import { isDay } from '../../../modules/days';
import { GLYPH } from '../../../modules/icons';
import { kindOf, optionsOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { style } from '../EditItem.style';
import { useFieldMenu } from '../modules/useFieldMenu';

// A masked secret is in no text input at all, so no keyboard, browser or screen reader can learn it.
const FieldEditor = memo(function FieldEditor({ error, field, first, inputs, next, template, update }) {
  const { change, generate, openMenu } = useFieldMenu({ field, first, last: !next, update });
  const [revealed, setRevealed] = useReveal();
  const [unmasked, setUnmasked] = useState(false);
  const { key, kind, label, secret, value } = field;

  const handleChange = (text) => {
    setRevealed(secret);
    change({ value: text });
  };

  const handleUnmask = () => {
    setUnmasked(true);
    setRevealed(true);
  };

  const tools = (
    <>
      {kind === 'password' && !value && (
        <IconButton glyph={GLYPH.generate} label={TEXT.vault.form.generate(label)} onPress={generate} />
      )}
      {secret && revealed && value !== '' && (
        <IconButton glyph={GLYPH.hide} label={TEXT.vault.field.hide(label)} onPress={() => setRevealed(false)} />
      )}
      <IconButton glyph={GLYPH.options} label={TEXT.vault.form.options(label)} onPress={openMenu} />
    </>
  );
  const row = { error, label, right: tools };

  if (secret && value && !revealed)
    return (
      <FieldRow {...row}>
        <Masked label={label} onPress={handleUnmask} />
      </FieldRow>
    );

  // An imported value that the picker or the choices cannot hold stays editable as text.
  if (kindOf(field).calendar && (!value || isDay(value)))
    return <DateField {...row} optional value={value} onChange={handleChange} />;

  const options = kind === 'choice' && optionsOf(template, key);
  if (options && (!value || options.includes(value))) {
    return (
      <View style={style.choice}>
        <View flex>
          <Choice
            error={error}
            label={label}
            options={options.map((text) => ({ text, value: text }))}
            value={value}
            onChange={(chosen) => handleChange(chosen === value ? '' : chosen)}
          />
        </View>
        <View row style={style.menu}>
          {tools}
        </View>
      </View>
    );
  }

  return <TextEditor {...row} autoFocus={unmasked} field={field} inputs={inputs} next={next} onChange={handleChange} />;
});

FieldEditor.propTypes = {
  error: PropTypes.string,
  field: PropTypes.object.isRequired,
  first: PropTypes.bool,
  inputs: PropTypes.instanceOf(Map).isRequired,
  next: PropTypes.string,
  template: PropTypes.string.isRequired,
  update: PropTypes.func.isRequired,
};

export { FieldEditor };
