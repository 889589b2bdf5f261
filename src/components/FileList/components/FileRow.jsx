import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Thumbnail } from './Thumbnail';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { selectTransfer, unsavedFiles } from '../../../store/files';
import { useTheme } from '../../../theme';
import { IconButton } from '../../IconButton';
import { Progress } from '../../Progress';
import { Row } from '../../Row';
import { useFileMenu } from '../modules/useFileMenu';

const FileRow = ({ attachment, onChange }) => {
  useTheme();
  const navigation = useNavigation();
  const { data, id, locked, type } = attachment;
  const unsaved = type === 'create';
  const { progress, state = unsaved ? 'staged' : 'here' } = useSelector((all) => selectTransfer(all, id)) ?? {};
  const openMenu = useFileMenu(attachment, state, onChange);

  if (locked) return <Row glyph={GLYPH.lock} title={TEXT.common.locked} />;

  const status = TEXT.files.states[state];

  const handleOpen = () => {
    unsavedFiles.clear();
    if (unsaved) unsavedFiles.set(id, attachment);
    navigation.navigate('viewer', { id });
  };

  return (
    <>
      <Row
        caption={`${TEXT.files.size(data.size)} · ${status}`}
        error={state === 'disk-full'}
        label={TEXT.files.open(data.name, status)}
        left={<Thumbnail mime={data.mime} thumbnail={data.thumbnail} />}
        lines={3}
        right={openMenu && <IconButton glyph={GLYPH.more} label={TEXT.files.options(data.name)} onPress={openMenu} />}
        title={data.name}
        onPress={handleOpen}
      />
      {['downloading', 'uploading'].includes(state) && <Progress label={status} value={progress} />}
    </>
  );
};

FileRow.propTypes = { attachment: PropTypes.object.isRequired, onChange: PropTypes.func };

export { FileRow };
