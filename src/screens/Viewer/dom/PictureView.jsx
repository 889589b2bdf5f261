'use dom';

import PropTypes from 'prop-types';
import React, { useEffect, useState } from 'react';

import { style } from './dom.style';
import { Zoomable } from './Zoomable';

const PictureView = (props) => {
  const { name, zoom, onStatus, onZoom } = props;
  const [{ fileUrl }] = useState(props);
  const [url, setUrl] = useState();
  const [ratio, setRatio] = useState();

  useEffect(() => {
    fileUrl().then(setUrl);
  }, [fileUrl]);

  const handleLoad = ({ target }) => {
    setRatio(target.naturalWidth / target.naturalHeight);
    onStatus({ open: true });
  };

  return (
    <Zoomable label={name} zoom={zoom} onZoom={onZoom}>
      {url && (
        <img
          alt={name}
          draggable={false}
          src={url}
          onError={() => onStatus({ failure: 'unreadable' })}
          onLoad={handleLoad}
          style={style.picture(ratio)}
        />
      )}
    </Zoomable>
  );
};

PictureView.propTypes = {
  fileUrl: PropTypes.func.isRequired,
  name: PropTypes.string.isRequired,
  zoom: PropTypes.number.isRequired,
  onStatus: PropTypes.func.isRequired,
  onZoom: PropTypes.func.isRequired,
};

// Expo takes a DOM component only as a default export.
export default PictureView;
