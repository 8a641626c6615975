import type { ImageLabeler } from '@/services/image-labeler';

export interface FakeImageLabeler extends ImageLabeler {
    setLabels(labels: string[]): void;
}

export function createFakeImageLabeler(): FakeImageLabeler {
    let currentLabels: string[] = [];
    return {
        labelImage: async () => currentLabels,
        setLabels(labels) {
            currentLabels = labels;
        },
    };
}
