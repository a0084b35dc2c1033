import { Component } from 'react'

/** After a render error in `children`, shows `renderFallback(retry)` until `retry` is called. */
export default class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  render() {
    const { children, renderFallback } = this.props
    return this.state.hasError ? renderFallback(() => this.setState({ hasError: false })) : children
  }
}
