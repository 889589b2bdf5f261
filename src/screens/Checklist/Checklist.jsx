import PropTypes from 'prop-types';
import React from 'react';

import { ChecklistView } from './components/ChecklistView';
import { PlanDetail } from '../../components/PlanDetail';

const Checklist = ({ route }) => <PlanDetail editor="editChecklist" id={route.params.id} view={ChecklistView} />;

Checklist.propTypes = {
  route: PropTypes.object.isRequired,
};

export { Checklist };
