import PropTypes from 'prop-types';
import React from 'react';

import { Document } from './Document';
import { Problem } from './Problem';
import { Progress, Screen, Spinner, Text, useAttempt, useBusy, View } from '../../../components';
import { fileNameOf } from '../../../modules/attachments/names';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { shareBytes } from '../../../services/shareBytes';
import { useFile } from '../modules/useFile';
import { style } from '../Viewer.style';

const OpenFile = ({ file, id, name }) => {
  const attempt = useAttempt();
  const { bytes, Content, error, retry, transfer, type } = useFile(id, file);
  const [handleShare] = useBusy(() =>
    attempt(() => shareBytes(bytes, { mime: type.mime, name: fileNameOf(name, type) })),
  );

  if (bytes) {
    const share = { glyph: GLYPH.share, label: TEXT.common.share, onPress: handleShare };

    return <Document Content={Content} actions={[share]} bytes={bytes} mime={type.mime} name={name} />;
  }

  return (
    <Screen headerTitle={name}>
      {error && <Problem error={error} onRetry={retry} />}
      {!error && transfer?.state !== 'downloading' && <Spinner />}
      {!error && transfer?.state === 'downloading' && (
        <View style={style.centred}>
          <Progress label={TEXT.files.states.downloading} value={transfer.progress} />
          <Text center muted>
            {TEXT.files.states.downloading}
          </Text>
        </View>
      )}
    </Screen>
  );
};

OpenFile.propTypes = {
  file: PropTypes.oneOfType([PropTypes.object, PropTypes.string]).isRequired,
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
};

export { OpenFile };
