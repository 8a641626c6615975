import type { NameHint } from './name-hints';
import type { PageElement } from './page-document';
import { createWordSet } from './text';

const BOILERPLATE_TAGS = createWordSet('aside dialog footer label menu nav');
const BOILERPLATE_ROLES = createWordSet(`
    alert alertdialog banner complementary contentinfo dialog menu menubar navigation search
    toolbar tooltip`);
const HIDDEN_STYLE_PATTERN = /display:\s*none|visibility:\s*hidden/;
/** A style may go on to embed a whole image. */
const MAX_STYLE_LENGTH = 500;
/** Hidden content that a tap reveals. React streams late content in a hidden `S:n` element. */
const COLLAPSED_PATTERN = /accordion|collaps|tabpanel|region|spoiler| S:/i;
/** A button with more text is a card or the heading of a collapsed section. */
const MAX_BUTTON_LENGTH = 40;

/** Returns whether the tag or ARIA role of `element` says that it is not content. */
export function hasBoilerplateSemantics({ name, attributes, textLength }: PageElement): boolean {
    const { role } = attributes;
    if (name === 'button' || role === 'button') return textLength <= MAX_BUTTON_LENGTH;
    // Without text, it holds the real version of a lazy-loaded image.
    if (name === 'noscript') return textLength > 0;
    // Some forums mark up a quotation as an aside.
    if (name === 'aside' && attributes.class?.startsWith('quote')) return false;
    return BOILERPLATE_TAGS.has(name) || (role !== undefined && BOILERPLATE_ROLES.has(role));
}

export function isHidden({ attributes }: PageElement, hint: NameHint | null): boolean {
    const { hidden, style, role, id } = attributes;
    const isInvisible =
        hidden !== undefined ||
        hint?.role === 'hidden' ||
        (style !== undefined && HIDDEN_STYLE_PATTERN.test(style.slice(0, MAX_STYLE_LENGTH)));
    return isInvisible && !COLLAPSED_PATTERN.test(`${attributes.class} ${role} ${id}`);
}
