import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { USER_ACTIONS } from './user-actions';

const number = fc.nat(999);
const deviceIndex = fc.nat(4);

const userStep = fc.record({
    type: fc.constant('user' as const),
    deviceIndex,
    action: fc.constantFrom(...Object.keys(USER_ACTIONS)),
    target: number,
    choice: number,
});

const plainSyncStep = fc.record({ type: fc.constant('sync' as const), deviceIndex });

/** Each mask selects files by the bit at their index in the cloud. */
const faultySyncStep = fc.record(
    {
        type: fc.constant('sync' as const),
        deviceIndex,
        killStep: fc.nat(300),
        hiddenMask: number,
        placeholderMask: number,
        truncatedMask: number,
        interruption: fc.record({ callIndex: fc.nat(12), step: fc.oneof(userStep, plainSyncStep) }),
    },
    { requiredKeys: ['type', 'deviceIndex'] }
);

const environmentStep = fc.record({
    type: fc.constantFrom(
        'togglePartition' as const,
        'toggleMobileData' as const,
        'holdUploads' as const,
        'confirmUploads' as const,
        'skewClock' as const,
        'deleteReleasedFiles' as const,
        'redeliverFile' as const
    ),
    deviceIndex,
    choice: number,
});

const rareStep = fc.record({
    type: fc.constantFrom('emptyCloud' as const, 'restoreFromSystemBackup' as const),
    deviceIndex,
});

const step = fc.oneof(
    { arbitrary: userStep, weight: 50 },
    { arbitrary: plainSyncStep, weight: 25 },
    { arbitrary: faultySyncStep, weight: 15 },
    { arbitrary: environmentStep, weight: 9 },
    { arbitrary: rareStep, weight: 1 }
);

export const CLOCK_OFFSETS_MS = [0, 5000, -5000, 365 * millisecondsInDay, -365 * millisecondsInDay];

export const historyArbitrary = fc.record({
    deviceCount: fc.integer({ min: 3, max: 5 }),
    steps: fc.array(step, { maxLength: 100, size: 'max' }),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export type History = ValueOf<typeof historyArbitrary>;
export type Step = History['steps'][number];
export type SyncStep = ValueOf<typeof faultySyncStep>;
