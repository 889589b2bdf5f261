import PropTypes from 'prop-types';
import React from 'react';

import { Empty } from '../../../components';
import { GLYPH } from '../../../modules/icons';
import { TEXT } from '../../../modules/strings';

const GLYPHS = { 'disk-full': GLYPH.storage, gone: GLYPH.trash, 'not-found': GLYPH.waiting, offline: GLYPH.offline };

const Problem = ({ error, onRetry }) => (
  <Empty
    {...TEXT.files.viewerProblem(error)}
    action={onRetry && { text: TEXT.common.retry, onPress: onRetry }}
    glyph={GLYPHS[error.reason] ?? GLYPH.alert}
  />
);

Problem.propTypes = { error: PropTypes.object.isRequired, onRetry: PropTypes.func };

export { Problem };
