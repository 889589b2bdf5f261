import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { OpenFile } from './components/OpenFile';
import { Problem } from './components/Problem';
import { Screen } from '../../components';
import { selectRecord } from '../../store';
import { unsavedFiles } from '../../store/files';
import { selectLocked } from '../../store/lock';

const Viewer = ({ route }) => {
  const { id } = route.params;
  const locked = useSelector(selectLocked);
  const record = useSelector((state) => selectRecord(state, id));
  const attachment = record ? record.state === 'live' && record : unsavedFiles.get(id);

  // Screens stay mounted under the lock, but the decrypted file must not.
  if (locked) return null;
  if (!attachment?.data)
    return (
      <Screen>
        <Problem error={{ reason: 'gone' }} />
      </Screen>
    );

  return <OpenFile file={record ? id : attachment.file} id={id} name={attachment.data.name} />;
};

Viewer.propTypes = { route: PropTypes.object.isRequired };

export { Viewer };
