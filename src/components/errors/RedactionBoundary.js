import { Component } from 'react';

import { redactError } from '../../services/device/redactError';

/**
 * Rethrows a render error without its message. React Native turns an uncaught render error into a native
 * crash without calling the global error handler, and Crashlytics reports that crash's message.
 */
export class RedactionBoundary extends Component {
  state = { redactedError: null };

  static getDerivedStateFromError(error) {
    return { redactedError: redactError(error) };
  }

  render() {
    if (this.state.redactedError) {
      throw this.state.redactedError;
    }
    return this.props.children;
  }
}
