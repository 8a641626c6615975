/** Replaces the text that public/index.html shows until the app renders. */
export function showStartMessage(message: string): void {
    document.querySelector('.start-message')?.replaceChildren(message);
}
