import { Component } from 'react';

import { ServicesContext } from '../../contexts/ServicesContext';
import { RecoveryScreen } from './RecoveryScreen';

/** Reports a render error and shows the recovery screen, which mounts `children` again from their start. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.recordError(error, 'renderScreen');
  }

  render() {
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
