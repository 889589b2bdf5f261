import PropTypes from 'prop-types';
import React from 'react';

import { IconButton, Text, View } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';
import { ZOOM } from '../Viewer.constants';

const Controls = ({ page = 1, pages, zoom, onZoom }) => (
  <View row>
    <IconButton
      disabled={zoom <= ZOOM.min}
      glyph={GLYPH.zoomOut}
      label={TEXT.files.zoomOut}
      onPress={() => onZoom(Math.max(ZOOM.min, zoom / ZOOM.step))}
    />
    <View flex>
      <Text caption center muted>
        {pages ? TEXT.files.page(page, pages) : TEXT.files.zoom(zoom)}
      </Text>
    </View>
    <IconButton
      disabled={zoom >= ZOOM.max}
      glyph={GLYPH.zoomIn}
      label={TEXT.files.zoomIn}
      onPress={() => onZoom(Math.min(ZOOM.max, zoom * ZOOM.step))}
    />
  </View>
);

Controls.propTypes = {
  page: PropTypes.number,
  pages: PropTypes.number,
  zoom: PropTypes.number.isRequired,
  onZoom: PropTypes.func.isRequired,
};

export { Controls };
