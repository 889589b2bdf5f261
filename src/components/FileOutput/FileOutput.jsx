import PropTypes from 'prop-types';
import React from 'react';

import { GLYPH } from '../../modules/icons';
import { TEXT } from '../../modules/strings';
import { saveFile, shareFile } from '../../services/fileOut';
import { Button } from '../Button';

const { transfer } = TEXT;

// The ways in which this device hands a file over. `onPress` is given the service that was chosen.
const FileOutput = ({ onPress }) => (
  <>
    <Button accent glyph={GLYPH.download} onPress={() => onPress(saveFile)}>
      {transfer.saveFile}
    </Button>
    {shareFile && (
      <Button glyph={GLYPH.share} outlined onPress={() => onPress(shareFile)}>
        {transfer.shareFile}
      </Button>
    )}
  </>
);

FileOutput.propTypes = { onPress: PropTypes.func.isRequired };

export { FileOutput };
