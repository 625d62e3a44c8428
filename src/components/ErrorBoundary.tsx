import { Component, type ComponentType, type PropsWithChildren, type ReactNode } from "react";

export interface FallbackProps {
  error: unknown;
  /** Mounts the boundary's children again. */
  onRetry(): void;
}

type ErrorBoundaryProps = PropsWithChildren<{ FallbackComponent: ComponentType<FallbackProps> }>;

interface ErrorBoundaryState {
  error?: unknown;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = {};

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { FallbackComponent, children } = this.props;
    const { error } = this.state;
    if (!error) return children;
    return <FallbackComponent error={error} onRetry={() => this.setState({ error: undefined })} />;
  }
}
