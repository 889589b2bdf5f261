import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { TEXT } from '../../modules/strings';
import { vault } from '../../store';
import { attachmentChanges, selectAttachments, selectMayAttach, unstageAll } from '../../store/files';
import { FileList } from '../FileList';
import { useAttempt } from '../hooks';
import { useUndoable } from '../hooks/useUndoable';

const Attachments = ({ compact, item }) => {
  const attempt = useAttempt();
  const undoable = useUndoable();
  const files = useSelector((state) => selectAttachments(state, item));
  const editable = useSelector((state) => !compact && selectMayAttach(state, item));

  const handleChange = async (changes) => {
    const [{ id, type }] = changes;
    if (type === 'trash') return undoable({ changes, message: TEXT.files.removed, reverse: [{ id, type: 'untrash' }] });

    const { ok } = await attempt(() => vault.apply(attachmentChanges(changes, item)));

    return ok || attempt(() => unstageAll(changes));
  };

  return <FileList compact={compact} files={files} onChange={editable ? handleChange : undefined} />;
};

Attachments.propTypes = { compact: PropTypes.bool, item: PropTypes.string.isRequired };

export { Attachments };
