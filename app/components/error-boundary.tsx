import { Component, type ReactNode } from 'react';
import { FailureScreen } from './failure-screen';

interface ErrorBoundaryState {
    hasError: boolean;
}

/** Catches a render error. Trying again mounts `children` anew, which starts at the library. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
    state: ErrorBoundaryState = { hasError: false };

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true };
    }

    render(): ReactNode {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <FailureScreen
                failure="unexpected"
                onRetry={() => this.setState({ hasError: false })}
            />
        );
    }
}
