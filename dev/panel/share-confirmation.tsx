import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

export const CONFIRMATION_DURATION_MS = 800;

/** What the native share sheets show after a save. */
export function ShareConfirmation(): ReactElement {
    return (
        <div className="share-confirmation" role="status">
            <Check size={44} color="#34c759" strokeWidth={2.5} />
            Saved
        </div>
    );
}
