import PropTypes from 'prop-types';
import React, { useState } from 'react';

import { Controls } from './Controls';
import { Password } from './Password';
import { Problem } from './Problem';
import { Banner, Screen, Spinner, View } from '../../../components';
import { TEXT } from '../../../modules/strings';
import { pdfAssetUrl } from '../../../services/pdfAssets';
import { temporaryUrl } from '../../../services/temporary';
import { useTheme } from '../../../theme';
import { ZOOM } from '../Viewer.constants';
import { style } from '../Viewer.style';

const WEB_VIEW = { bounces: false, contentInsetAdjustmentBehavior: 'never' };

// On a phone `Content` is in a web view, where props arrive as JSON with each render. So it asks for the file instead.
const Document = ({ actions, bytes, Content, mime, name }) => {
  useTheme();
  const [{ failure, open, page, pages, partial }, setStatus] = useState({});
  const [password, setPassword] = useState();
  const [zoom, setZoom] = useState(ZOOM.min);

  const handlePassword = (typed) => {
    setPassword(typed);
    setStatus({});
  };

  if (failure)
    return (
      <Screen actions={actions} headerTitle={name}>
        {failure === 'password' ? (
          <Password wrong={password !== undefined} onSubmit={handlePassword} />
        ) : (
          <Problem error={{ reason: failure }} />
        )}
      </Screen>
    );

  return (
    <Screen
      actions={actions}
      footer={<Controls page={page} pages={pages} zoom={zoom} onZoom={setZoom} />}
      headerTitle={name}
      scroll={false}
    >
      {partial && <Banner error text={TEXT.files.partial} />}
      <View style={style.stage}>
        <Content
          assetUrl={pdfAssetUrl}
          dom={WEB_VIEW}
          fileUrl={async () => temporaryUrl(bytes, mime)}
          name={name}
          password={password}
          zoom={zoom}
          onStatus={(change) => setStatus((status) => ({ ...status, ...change }))}
          onZoom={setZoom}
        />
        {!open && (
          <View style={style.overlay}>
            <Spinner />
          </View>
        )}
      </View>
    </Screen>
  );
};

Document.propTypes = {
  actions: PropTypes.array.isRequired,
  bytes: PropTypes.object.isRequired,
  Content: PropTypes.elementType.isRequired,
  mime: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
};

export { Document };
