import { runTool } from './run-tool';

export interface LinkedModule {
    packageName: string;
    /** Android only. */
    projects?: { sourceDir: string }[];
}

/** Returns the Expo modules that a build for `platform` links. */
export function resolveLinkedModules(platform: 'apple' | 'android'): LinkedModule[] {
    const output = runTool('expo-modules-autolinking', ['resolve', '-p', platform, '--json']);
    return JSON.parse(output).modules;
}
