import { HEADING_TAGS, type PageElement } from './page-document';
import { createWordSet } from './text';

/** What a word in a class name or id suggests that an element is. */
export interface NameHint {
    role: 'region' | 'label' | 'comments' | 'hidden';
    /** The class name or id that has the word. */
    name: string;
}

/** Page regions around the content. */
const REGION_WORDS = createWordSet(`
    ad ads advert advertisement advertising adsbygoogle sponsored promo announcement
    nav navbar navigation menu megamenu breadcrumb breadcrumbs pagination pager toolbar toc
    footer masthead sidebar aside rail copyright
    share sharing social newsletter subscribe subscription signup login
    related relatedposts recommend recommended recommendations popular trending recirc
    cookie cookies consent gdpr modal popup dialog drawer dropdown tooltip minicart
    bio signature sig filter filters facet facets nocontent noprint`);
/** Small parts beside the content. Sites use the same words for large parts of the content. */
const LABEL_WORDS = createWordSet(`
    author byline meta metadata date timestamp tags credit banner cta skip actions controls
    reactions btn button disclaimer disclosure edited lastedit editsection linenos`);
const COMMENT_WORDS = createWordSet('comment comments commentlist disqus respond');
const HIDDEN_CLASS_NAMES = createWordSet(`
    hidden hide d-none sr-only visually-hidden visuallyhidden screen-reader-text material-icons`);
/** The words after one of these name a state or topic: `has-sidebar`, `tag-social`. */
const MODIFIER_WORDS = createWordSet('has with no is tag category');

const WHITESPACE_PATTERN = /\s+/;
const WORD_PATTERN = /[A-Z]?[a-z]+|[A-Z]+(?![a-z])|--/g;
/** `hidden md:block` and `d-none d-md-block` hide an element on narrow screens only. */
const RESPONSIVE_DISPLAY_PATTERN = /(?::|\bd-\w\w-)(?:block|flex|grid|inline)/;
const MIN_SENTENCE_LENGTH = 100;
const MAX_NAMES_LENGTH = 500;

function parseHint(name: string): NameHint | null {
    if (HIDDEN_CLASS_NAMES.has(name)) return { role: 'hidden', name };
    // Utility classes such as `lg:top-[--nav-height]` describe styling only.
    if (name.includes(':') || name.includes('[')) return null;
    let hint: NameHint | null = null;
    for (const match of name.match(WORD_PATTERN) ?? []) {
        const word = match.toLowerCase();
        if (word === '--' || MODIFIER_WORDS.has(word)) break;
        if (REGION_WORDS.has(word)) return { role: 'region', name };
        if (LABEL_WORDS.has(word)) hint = { role: 'label', name };
        if (COMMENT_WORDS.has(word)) hint ??= { role: 'comments', name };
    }
    return hint;
}

/** The id of a heading or a manual's section is made from its text: `sharing-files`. */
function isAnchorTarget({ name, attributes, parent }: PageElement): boolean {
    if (HEADING_TAGS.has(name) || HEADING_TAGS.has(parent?.name ?? '')) return true;
    const isPlainSection = name === 'section' && attributes.class === undefined;
    return (isPlainSection || attributes.class === 'section') && attributes.id !== 'comments';
}

/** A date or a name within a sentence is part of that sentence. */
function isInSentence({ isBlock, parent }: PageElement): boolean {
    if (isBlock || parent?.name !== 'p') return false;
    return parent.ownTextLength - parent.ownLinkLength > MIN_SENTENCE_LENGTH;
}

/** Returns a function that reads an element's hint. It caches, because pages repeat their names. */
export function createHintReader(): (element: PageElement) => NameHint | null {
    const hintsByNames = new Map<string, NameHint | null>();

    function findFirstHint(names: string): NameHint | null {
        for (const name of names.split(WHITESPACE_PATTERN)) {
            const hint = getHint(name);
            if (hint === null) continue;
            if (hint.role !== 'hidden' || !RESPONSIVE_DISPLAY_PATTERN.test(names)) return hint;
        }
        return null;
    }

    function getHint(names: string | undefined): NameHint | null {
        if (names === undefined) return null;
        let hint = hintsByNames.get(names);
        if (hint === undefined) {
            const firstNames = names.slice(0, MAX_NAMES_LENGTH);
            hint = WHITESPACE_PATTERN.test(firstNames)
                ? findFirstHint(firstNames)
                : parseHint(firstNames);
            hintsByNames.set(names, hint);
        }
        return hint;
    }

    return (element) => {
        const { class: classNames, id } = element.attributes;
        const hint = getHint(classNames) ?? (id && !isAnchorTarget(element) ? getHint(id) : null);
        return hint !== null && hint.role !== 'hidden' && isInSentence(element) ? null : hint;
    };
}
