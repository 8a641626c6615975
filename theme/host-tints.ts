export interface HostTint {
    background: string;
    /** Has a contrast of at least 4.5:1 on `background`. */
    foreground: string;
}

const HOST_TINTS: Record<'light' | 'dark', HostTint>[] = [
    {
        light: { background: '#f6e7d5', foreground: '#94500a' },
        dark: { background: '#38291a', foreground: '#f0a24a' },
    },
    {
        light: { background: '#e0efe2', foreground: '#256b37' },
        dark: { background: '#1a2e20', foreground: '#74cf8c' },
    },
    {
        light: { background: '#e1ebfa', foreground: '#1f56ad' },
        dark: { background: '#18263d', foreground: '#84b2fa' },
    },
    {
        light: { background: '#ece4f8', foreground: '#6a3cb0' },
        dark: { background: '#2a203d', foreground: '#bfa0f5' },
    },
    {
        light: { background: '#fae3e3', foreground: '#ab2f36' },
        dark: { background: '#3a1e20', foreground: '#f79297' },
    },
    {
        light: { background: '#daefef', foreground: '#12676b' },
        dark: { background: '#142e30', foreground: '#62cdd1' },
    },
];

/** Returns the same tint for the same `host`, on every device. */
export function getHostTint(host: string, colorScheme: 'light' | 'dark'): HostTint | undefined {
    let hash = 0;
    for (const character of host) hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
    return HOST_TINTS[hash % HOST_TINTS.length]?.[colorScheme];
}
