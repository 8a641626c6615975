import { useColorScheme } from 'react-native';
import { getHostTint, type HostTint } from '@/theme/host-tints';

/** Returns the tint of `host` in the current color scheme. */
export function useHostTint(host: string): HostTint | undefined {
    return getHostTint(host, useColorScheme() === 'dark' ? 'dark' : 'light');
}
