import {Component} from 'react';
import strings from 'localization/strings';
import Recovery from './Recovery';

// React provides error boundaries only as class components.
class ErrorBoundary extends Component {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Recovery
        title={strings.app.crashTitle}
        message={strings.app.crashMessage}
        onRetry={() => this.setState({hasFailed: false})}
      />
    );
  }
}

export default ErrorBoundary;
