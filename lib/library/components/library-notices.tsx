import type { ReactElement } from 'react';
import { CaptureProblemNotice } from '@/lib/capture/components/capture-problem-notice';
import { TrialLine } from '@/lib/purchase/components/trial-line';

/** Messages above the cards. Each renders nothing while it has no message. */
export function LibraryNotices(): ReactElement {
    return (
        <>
            <TrialLine className="mb-3" />
            <CaptureProblemNotice className="mb-3" />
        </>
    );
}
