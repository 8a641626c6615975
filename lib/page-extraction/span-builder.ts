import type { TextSpan } from '@/utils/content-blocks';
import { collapseWhitespace } from './text';

export type SpanStyle = Omit<TextSpan, 'text'>;

/** Collects the inline text of one block, and collapses whitespace as a browser does. */
export class SpanBuilder {
    private spans: TextSpan[] = [];
    private lastStyle: SpanStyle | null = null;
    /** Written before the next text, so that a block neither starts nor ends with it. */
    private pendingSeparator = '';

    appendText(text: string, style: SpanStyle): void {
        const words = collapseWhitespace(text);
        if (!text.startsWith(words.charAt(0)) || words === '') this.pendingSeparator ||= ' ';
        if (words === '') return;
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
        this.lastStyle = style;
        this.pendingSeparator = text.endsWith(words.charAt(words.length - 1)) ? '' : ' ';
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
        return spans;
    }

    isEmpty(): boolean {
        return this.spans.length === 0;
    }
}
