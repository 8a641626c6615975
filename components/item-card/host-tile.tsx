import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useHostTint } from '@/hooks/use-host-tint';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { getUrlHost } from '@/utils/url-host';

interface HostTileProps {
    url: string | null;
    siteName: string | null;
}

/** Fills its parent with the cover of a link that has no image: the site's initial and host. */
export function HostTile({ url, siteName }: HostTileProps): ReactElement {
    const host = getUrlHost(url);
    const tint = useHostTint(host);
    const [initial = ''] = siteName || host;
    const textStyle = { color: tint?.foreground };
    return (
        <View
            className="absolute inset-0 justify-between px-3 pb-2.5 pt-2"
            style={{ backgroundColor: tint?.background }}
        >
            <Text
                allowFontScaling={false}
                className="font-serif text-[40px] leading-[48px]"
                style={textStyle}
            >
                {initial.toUpperCase()}
            </Text>
            <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={textStyle}
            >
                {host}
            </Text>
        </View>
    );
}
