import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';

// The calls reject on a device without a vibration motor, where no feedback is the right result.

/** A tick for a long press or a changed choice. */
export function playSelectionHaptic(): void {
    selectionAsync().catch(noop);
}

/** A confirmation for a completed save. */
export function playSuccessHaptic(): void {
    notificationAsync(NotificationFeedbackType.Success).catch(noop);
}
