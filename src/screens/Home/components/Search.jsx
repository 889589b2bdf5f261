import PropTypes from 'prop-types';
import React, { startTransition, useState } from 'react';

import { SearchBox } from '../../../components';
import { TEXT } from '../../../modules/strings';

// A keystroke redraws only the box. The results follow in slices, which the next keystroke can cut short.
const Search = ({ onChange, ...others }) => {
  const [typed, setTyped] = useState('');

  const handleChange = (text) => {
    setTyped(text);
    startTransition(() => onChange(text));
  };

  return <SearchBox {...others} label={TEXT.vault.search.label} value={typed} onChange={handleChange} />;
};

Search.propTypes = { onChange: PropTypes.func.isRequired };

export { Search };
