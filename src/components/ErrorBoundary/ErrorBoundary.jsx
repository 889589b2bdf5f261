import PropTypes from 'prop-types';
import React from 'react';

import { TEXT } from '../../modules/strings';
import { Failure } from '../Failure';

class ErrorBoundary extends React.Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  handleRetry = () => this.setState({ failed: false });

  render() {
    return this.state.failed ? <Failure {...TEXT.common.crash} onRetry={this.handleRetry} /> : this.props.children;
  }
}

ErrorBoundary.propTypes = { children: PropTypes.node };

export { ErrorBoundary };
