import PropTypes from 'prop-types';
import React from 'react';

import { AddFiles } from './components/AddFiles';
import { FileRow } from './components/FileRow';
import { TEXT } from '../../modules/strings';
import { Section } from '../Section';
import { View } from '../View';

// `onChange` takes the engine's changes: new attachments, or one that is renamed or removed. Without it, files only open.
const FileList = ({ compact, files, onChange }) => {
  const rows = files.map((file) => <FileRow attachment={file} key={file.id} onChange={onChange} />);
  if (files.length === 0 && !onChange) return null;

  return (
    <View>
      {compact || files.length === 0 ? rows : <Section title={TEXT.files.title}>{rows}</Section>}
      {onChange && <AddFiles files={files} onAdd={onChange} />}
    </View>
  );
};

FileList.propTypes = { compact: PropTypes.bool, files: PropTypes.array.isRequired, onChange: PropTypes.func };

export { FileList };
