import PropTypes from 'prop-types';
import React from 'react';

import { TripView } from './components/TripView';
import { PlanDetail } from '../../components/PlanDetail';

const Trip = ({ route }) => <PlanDetail editor="editTrip" id={route.params.id} view={TripView} />;

Trip.propTypes = {
  route: PropTypes.object.isRequired,
};

export { Trip };
