import { Component, type ReactNode } from "react";

interface RenderBoundaryProps {
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Confines a render error to its children. */
export class RenderBoundary extends Component<RenderBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasFailed: false }));
  }
}
