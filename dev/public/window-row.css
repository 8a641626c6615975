.window-row {
    display: flex;
    flex: 1;
    gap: 8px;
    min-height: 0;
    background: #55555c;
}

.app-window {
    position: relative;
    display: flex;
    flex: 1;
    flex-direction: column;
    min-width: 0;
}

.window-close-button {
    position: absolute;
    top: 3px;
    left: 50%;
    padding: 1px 10px;
    translate: -50%;
    border: 0;
    border-radius: 9px;
    background: var(--control);
    color: var(--text);
    font: 11px / 16px var(--page-font);
    cursor: pointer;
}
