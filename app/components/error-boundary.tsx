import { Component, type ReactNode } from 'react';
import { FailureScreen } from './failure-screen';

interface ErrorBoundaryProps {
    /** Called before `children` are mounted again. */
    onRetry(): void;
    children: ReactNode;
}

interface ErrorBoundaryState {
    hasError: boolean;
}

/** Catches a render error. Trying again mounts `children` anew, which starts at the library. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
    state: ErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true };
    }

    private retryRender = (): void => {
        this.props.onRetry();
        this.setState({ hasError: false });
    };

    render(): ReactNode {
        if (!this.state.hasError) return this.props.children;
        return <FailureScreen failure="unexpected" onRetry={this.retryRender} />;
    }
}
