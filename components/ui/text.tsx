import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

const getTextClasses = cva('', {
    variants: {
        variant: {
            largeTitle: 'font-bold text-large-title tracking-[-0.6px]',
            title: 'font-bold text-title tracking-[-0.4px]',
            heading: 'font-semibold text-heading tracking-[-0.2px]',
            list: 'font-sans text-list',
            body: 'font-sans text-body',
            cardTitle: 'font-semibold text-label',
            label: 'font-medium text-label',
            footnote: 'font-sans text-footnote',
            caption: 'font-medium text-caption',
            serif: 'font-serif text-heading',
            reader: 'font-serif text-reader',
        },
        color: {
            foreground: 'text-foreground',
            background: 'text-background',
            muted: 'text-muted',
            accent: 'text-accent',
            destructive: 'text-destructive',
            white: 'text-white',
        },
    },
    defaultVariants: { variant: 'body', color: 'foreground' },
});

type TextProps = ComponentProps<typeof NativeText> & VariantProps<typeof getTextClasses>;
export type TextColor = NonNullable<TextProps['color']>;

/** A span inside a `Text` is React Native's own `Text`, which inherits the variant and color. */
export function Text({ variant, color, className, ...props }: TextProps): ReactElement {
    return (
        <NativeText
            maxFontSizeMultiplier={variant === 'largeTitle' ? MAX_BAR_FONT_SCALE : undefined}
            className={mergeClasses(getTextClasses({ variant, color }), className)}
            {...props}
        />
    );
}
