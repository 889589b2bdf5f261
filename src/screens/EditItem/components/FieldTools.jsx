import PropTypes from 'prop-types';
import React from 'react';

import { NewField } from './NewField';
import { Button, useDialog, View } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { moreFields, withFields } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { style } from '../EditItem.style';

const FieldTools = ({ form, update }) => {
  const dialog = useDialog();

  const handleAdd = async () => {
    const field = await dialog(NewField);
    if (field) update((old) => withFields(old, [field]));
  };

  return (
    <View style={style.tools}>
      {moreFields(form).length > 0 && (
        <Button glyph={GLYPH.expand} outlined small onPress={() => update((old) => withFields(old, moreFields(old)))}>
          {TEXT.vault.form.more}
        </Button>
      )}
      <Button glyph={GLYPH.add} outlined small onPress={handleAdd}>
        {TEXT.vault.form.addField}
      </Button>
    </View>
  );
};

FieldTools.propTypes = { form: PropTypes.object.isRequired, update: PropTypes.func.isRequired };

export { FieldTools };
