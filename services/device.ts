import type { Unsubscribe } from './subscription';

export interface PixelSize {
    width: number;
    height: number;
}

export interface Device {
    readonly platform: 'ios' | 'android';
    readonly appVersion: string;
    /** A UUID that is stable on this installation and absent from system backups. */
    getDeviceId(): Promise<string>;
    /** Returns a random lowercase UUID. */
    createUuid(): string;
    /** The user's languages as BCP 47 tags, the preferred one first. Never empty. */
    getLanguageTags(): string[];
    /** Calls `listener` whenever the result of `getLanguageTags` may have changed. */
    subscribeToLanguages(listener: () => void): Unsubscribe;
    /** 0 is Sunday, 1 is Monday. */
    getFirstWeekday(): number;
    /** The screen's size in physical pixels. */
    getScreenSize(): PixelSize;
}
