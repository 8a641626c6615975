import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState, Dimensions, Platform } from 'react-native';
import type { Device } from '@/services/device';
import { getDeviceId } from './device-id';

export const device: Device = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: Constants.expoConfig?.version ?? '',
    getDeviceId,
    createUuid: () => randomUUID().toLowerCase(),
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    subscribeToLanguages(listener) {
        // Android keeps the app running while the user changes the language in system settings.
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
    },
    getFirstWeekday: () => (getCalendars()[0]?.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    getScreenSize() {
        // The physical screen, which all windows share. Layout never uses this value.
        const { width, height, scale } = Dimensions.get('screen');
        return { width: Math.round(width * scale), height: Math.round(height * scale) };
    },
};
