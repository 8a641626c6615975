import type { ReactElement } from 'react';
import { Platform, Text as Span, type TextStyle } from 'react-native';
import { useOpenUrl } from '@/hooks/use-open-url';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ReaderTypography } from '@/lib/reader/reader-appearance';
import type { TextSpan } from '@/utils/content-blocks';
import { parseWebUrl } from '@/utils/web-url';

export const CODE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });
export const CODE_SIZE_RATIO = 0.72;

interface InlineTextProps {
    spans: TextSpan[];
    /** Absent in a heading, which has one font. */
    typography?: ReaderTypography;
}

function getFontStyle(span: TextSpan, { fonts, textSize }: ReaderTypography): TextStyle | null {
    if (span.isCode) return { fontFamily: CODE_FONT_FAMILY, fontSize: textSize * CODE_SIZE_RATIO };
    if (span.isBold) return { fontFamily: fonts.bold };
    return span.isItalic ? { fontFamily: fonts.italic } : null;
}

/** The content of a `Text`: its emphasis, inline code and links. */
export function InlineText({ spans, typography }: InlineTextProps): ReactElement[] {
    const colors = useThemeColors();
    const openUrl = useOpenUrl();
    const linkStyle: TextStyle = { color: colors.accent, textDecorationLine: 'underline' };

    return spans.map((span, index) => {
        // Blocks also arrive in backups and from other devices, so the URL is checked again here.
        const url = span.href && parseWebUrl(span.href) ? span.href : null;
        return (
            <Span
                key={index}
                role={url ? 'link' : undefined}
                onPress={url ? () => openUrl(url) : undefined}
                style={[
                    typography && getFontStyle(span, typography),
                    span.isCode && { backgroundColor: colors.fill },
                    url !== null && linkStyle,
                ]}
            >
                {span.text}
            </Span>
        );
    });
}
