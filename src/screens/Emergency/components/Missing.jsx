import PropTypes from 'prop-types';
import React from 'react';
import { useSelector } from 'react-redux';

import { Suggestions } from '../../../components/Suggestions';
import { suggestionOf } from '../../../modules/items';
import { TEXT } from '../../../modules/strings';
import { selectEditableCategories } from '../../../store/items';

const FIRST_OF = { shutoffs: 'water', contacts: 'emergencyContact', plans: 'plan', people: 'profile' };

const Missing = ({ emergency }) => {
  const editable = useSelector(selectEditableCategories);
  const suggestions = Object.entries(FIRST_OF)
    .filter(([part]) => !emergency[part].length)
    .map(([, id]) => suggestionOf(id))
    .filter(({ categoryKind }) => editable.some(({ kind }) => kind === categoryKind));

  return <Suggestions suggestions={suggestions} title={TEXT.vault.emergency.add} />;
};

Missing.propTypes = { emergency: PropTypes.object.isRequired };

export { Missing };
