import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import type { Clock } from '@/services/clock';
import { systemClock } from '@/utils/system-clock';
import { createUrlSetting } from './url-setting';

export const clockOffsetDaysSetting = createUrlSetting('clockOffsetDays', z.coerce.number(), 0);

/** The system clock with a shifted date. Timers keep their real duration. */
export const offsetClock: Clock = {
    ...systemClock,
    getTime: () =>
        systemClock.getTime() + Math.round(clockOffsetDaysSetting.getValue() * millisecondsInDay),
};
