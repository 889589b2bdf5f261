import PropTypes from 'prop-types';
import React from 'react';

import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { Banner } from '../../Banner';
import { Button } from '../../Button';
import { View } from '../../View';
import { style } from '../FileList.style';
import { useAddFiles } from '../modules/useAddFiles';

const AddFiles = ({ files, onAdd }) => {
  const { add, dismiss, problems } = useAddFiles(files.filter(({ type }) => type === 'create').length, onAdd);

  // The press is not awaited: some browsers never say that their picker was closed, and the button would stay busy.
  return (
    <View style={[style.add, files.length > 0 && style.below]}>
      {problems.map((problem, index) => (
        <Banner {...problem} error key={index} onDismiss={() => dismiss(problem)} />
      ))}
      <Button glyph={GLYPH.attach} outlined onPress={() => void add()}>
        {TEXT.files.add}
      </Button>
    </View>
  );
};

AddFiles.propTypes = { files: PropTypes.array.isRequired, onAdd: PropTypes.func.isRequired };

export { AddFiles };
