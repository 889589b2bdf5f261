import PropTypes from 'prop-types';
import React from 'react';

import { PaymentView } from './components/PaymentView';
import { PlanDetail } from '../../components/PlanDetail';

const Payment = ({ route }) => <PlanDetail editor="editPayment" id={route.params.id} view={PaymentView} />;

Payment.propTypes = {
  route: PropTypes.object.isRequired,
};

export { Payment };
