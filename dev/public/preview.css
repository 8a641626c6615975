/* The page around the app: the device frame, its system bars and the pager stand-in. */
:root {
    color-scheme: light dark;
    --page: light-dark(#e4e4ea, #151517);
    --surface: light-dark(#ffffff, #222225);
    --control: light-dark(#f2f2f7, #323236);
    --text: light-dark(#000000, #ffffff);
    --muted-text: light-dark(#6c6c72, #a4a4ab);
    --page-font: Inter-Regular, system-ui, sans-serif;
    --bold-font: Inter-SemiBold, system-ui, sans-serif;
}

html,
body,
#root {
    height: 100%;
    margin: 0;
    overflow: hidden;
}

#root {
    display: flex;
    background: var(--page);
}

.start-message {
    margin: auto;
    padding: 24px;
    color: var(--muted-text);
    font: 15px var(--page-font);
}

.preview-page {
    position: fixed;
    inset: 0;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
}

.device-frame {
    position: relative;
    display: flex;
    flex: none;
    flex-direction: column;
    overflow: clip;
    /* Clips fixed-position descendants too. */
    contain: paint;
    background: light-dark(#ffffff, #000000);
}

.device-frame[data-has-bezel="true"] {
    border-radius: 40px;
    box-shadow:
        0 0 0 8px #0c0c0e,
        0 0 0 10px #55555c,
        0 24px 60px rgb(0 0 0 / 30%);
}

/* A phone's scroll indicators take no width, and its text fields have no focus ring. */
.device-frame * {
    scrollbar-width: none;
}

.device-frame :is(input, textarea) {
    outline: none;
}

/* A phone's multiline text field grows with its text. */
.device-frame textarea {
    field-sizing: content;
}

.status-bar,
.home-indicator {
    position: absolute;
    z-index: 1000;
    pointer-events: none;
}

/* A browser would scroll a sheet's container to an input that gets the focus. */
[data-testid="overlay"] > div {
    /* biome-ignore lint/complexity/noImportantStyles: the library sets an inline style. */
    overflow: clip !important;
}

/* `difference` keeps the text legible over any screen. */
.status-bar {
    color: #ffffff;
    mix-blend-mode: difference;
    inset: 0 0 auto;
    padding: 0 30px 0 38px;
    display: flex;
    align-items: center;
    justify-content: space-between;
    font: 15px var(--bold-font);
    text-size-adjust: 100%;
}

.status-bar span {
    display: flex;
    gap: 6px;
}

.home-indicator {
    inset: auto calc(50% - 67px) 8px;
    height: 5px;
    border-radius: 3px;
    background: var(--text);
}

.pager {
    display: flex;
    flex: 1;
    min-width: 0;
    min-height: 0;
    overflow: clip;
}

/* Leaves horizontal touch movement to the pager, also inside a scroll view. */
.pager,
.pager * {
    touch-action: pan-y;
}

.pager-track {
    position: relative;
    display: flex;
    width: 100%;
}

.pager-page {
    position: relative;
    display: flex;
    flex: 0 0 100%;
    flex-direction: column;
    contain: strict;
}

.pager-page > * {
    flex: 1;
}
