import type { ReactElement } from 'react';
import { CaptureProblemNotice } from '@/lib/capture/components/capture-problem-notice';

/** Messages above the cards. Each renders nothing while it has nothing to say. */
export function LibraryNotices(): ReactElement {
    return <CaptureProblemNotice className="mb-3" />;
}
