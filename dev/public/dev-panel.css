.dev-panel {
    flex: none;
    box-sizing: border-box;
    width: 300px;
    max-height: calc(100% - 32px);
    padding: 16px 18px 18px;
    overflow-y: auto;
    border-radius: 18px;
    background: var(--surface);
    color: var(--text);
    font: 13px / 18px var(--page-font);
}

.dev-panel[data-is-overlay="true"] {
    position: fixed;
    z-index: 2000;
    inset: 16px 10px auto auto;
    box-shadow: 0 12px 48px rgb(0 0 0 / 40%);
}

.dev-panel header,
.dev-panel .panel-row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
}

.dev-panel h1 {
    font-size: 16px;
    font-family: var(--bold-font);
}

.dev-panel section {
    display: grid;
    grid-template-columns: 100%;
    gap: 7px;
    margin-top: 14px;
    padding-top: 12px;
    border-top: 1px solid var(--control);
}

.dev-panel form {
    display: contents;
}

.dev-panel h2 {
    color: var(--muted-text);
    font-size: 11px;
    font-family: var(--bold-font);
    letter-spacing: 0.05em;
    text-transform: uppercase;
}

.dev-panel :is(button, select, textarea, input[type="text"]),
.dev-panel ::file-selector-button {
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: var(--control);
    color: inherit;
    font: inherit;
}

.dev-panel :is(select, textarea, input:not([type="checkbox"])) {
    width: 180px;
    resize: none;
}

.dev-panel .panel-row input[type="file"] {
    width: 210px;
}

.dev-panel button {
    font-family: var(--bold-font);
    white-space: nowrap;
    cursor: pointer;
}

.dev-panel button:active {
    opacity: 0.6;
}

.dev-panel .panel-row > button {
    flex: auto;
}

.dev-panel button[type="submit"] {
    background: var(--text);
    color: var(--surface);
}

.dev-panel [role="alert"] {
    color: light-dark(#d70015, #ff6961);
}

/* Sits in the middle of the status bar, where the app draws nothing. */
.panel-handle {
    position: fixed;
    z-index: 2000;
    left: calc(50% - 45px);
    width: 90px;
    border: 1px solid #3a3a3e;
    border-radius: 99px;
    background: #000000;
    color: #c8c8ce;
    font: 11px var(--bold-font);
    cursor: pointer;
}

.share-confirmation {
    position: absolute;
    z-index: 1000;
    inset: 50% auto auto 50%;
    translate: -50% -50%;
    display: grid;
    justify-items: center;
    gap: 8px;
    padding: 24px 36px;
    border-radius: 22px;
    background: var(--surface);
    color: var(--text);
    font: 17px var(--bold-font);
    box-shadow: 0 8px 40px rgb(0 0 0 / 30%);
    pointer-events: none;
}
