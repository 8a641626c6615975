import type { TextSpan } from '@/utils/content-blocks';
import { collapseWhitespace } from './text';

export type SpanStyle = Omit<TextSpan, 'text'>;

/** Collects the inline text of one block, and collapses whitespace as a browser does. */
export class SpanBuilder {
    private spans: TextSpan[] = [];
    private lastStyle: SpanStyle | null = null;
    /** Written before the next text, so that a block neither starts nor ends with it. */
    private pendingSeparator = '';

    /** The length of the collected text. */
    length = 0;

    appendText(text: string, style: SpanStyle): void {
        const trimmedText = text.trim();
        if (text.charAt(0) !== trimmedText.charAt(0)) this.appendSpace();
        if (trimmedText === '') return;
        const words = collapseWhitespace(trimmedText);
        const lastSpan = this.spans[this.spans.length - 1];
        if (lastSpan === undefined) {
            this.spans.push({ text: words, ...style });
        } else if (style === this.lastStyle) {
            lastSpan.text += this.pendingSeparator + words;
        } else if (lastSpan.href !== undefined || lastSpan.isCode) {
            // Keeps the separator outside a link's underline and a code span's background.
            this.spans.push({ text: this.pendingSeparator + words, ...style });
        } else {
            lastSpan.text += this.pendingSeparator;
            this.spans.push({ text: words, ...style });
        }
        this.length += words.length;
        this.lastStyle = style;
        this.pendingSeparator = text.endsWith(words.charAt(words.length - 1)) ? '' : ' ';
    }

    appendSpace(): void {
        this.pendingSeparator ||= ' ';
    }

    setSeparator(separator: string): void {
        this.pendingSeparator = separator;
    }

    hasPendingLineBreak(): boolean {
        return this.pendingSeparator === '\n';
    }

    /** Returns the collected spans and starts an empty block. */
    takeSpans(): TextSpan[] {
        const { spans } = this;
        this.spans = [];
        this.length = 0;
        return spans;
    }
}
