import PropTypes from 'prop-types';
import React, { memo } from 'react';
import { useSelector } from 'react-redux';

import { afterChanges, withChange } from '../../modules/attachments/draft';
import { TEXT } from '../../modules/strings';
import { selectAttachments, unstageAll } from '../../store/files';
import { FileList } from '../FileList';
import { useAttempt, useConfirm } from '../hooks';

const AttachmentsField = memo(function AttachmentsField({ item, value, onChange }) {
  const attempt = useAttempt();
  const confirm = useConfirm();
  const saved = useSelector((state) => selectAttachments(state, item));

  const handleChange = async (changes) => {
    const [{ id, type }] = changes;
    // A file that was never saved does not go to the trash, and a photo just taken exists nowhere else.
    const dropped = value.filter((change) => type === 'trash' && change.id === id && change.file);
    if (dropped.length > 0 && !(await confirm({ ...TEXT.files.dropUnsaved, danger: true }))) return;

    onChange(changes.reduce(withChange, value));
    await attempt(() => unstageAll(dropped));
  };

  return <FileList files={afterChanges(saved, value)} onChange={handleChange} />;
});

AttachmentsField.propTypes = {
  item: PropTypes.string.isRequired,
  value: PropTypes.array.isRequired,
  onChange: PropTypes.func.isRequired,
};

export { AttachmentsField };
