export interface Random {
    /** Returns a number from `min` up to but excluding `max`. */
    getNumber(min: number, max: number): number;
    /** Returns an integer from `min` to `max`, both included. */
    getInteger(min: number, max: number): number;
    getBoolean(probability: number): boolean;
    getElement<Element>(elements: readonly Element[]): Element;
    createUuid(): string;
}

export function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
    const element = elements[index % elements.length];
    if (element === undefined) throw new Error('elements must not be empty.');
    return element;
}

/** The Mulberry32 generator: one `seed` gives the same sequence on every engine. */
export function createRandom(seed: number): Random {
    let state = seed;
    function getFraction(): number {
        state = (state + 0x6d2b79f5) | 0;
        let bits = Math.imul(state ^ (state >>> 15), state | 1);
        bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
        return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
    }
    const getNumber = (min: number, max: number): number => min + getFraction() * (max - min);
    const getInteger = (min: number, max: number): number => Math.floor(getNumber(min, max + 1));
    return {
        getNumber,
        getInteger,
        getBoolean: (probability) => getFraction() < probability,
        getElement: (elements) => getCyclicElement(elements, getInteger(0, elements.length - 1)),
        createUuid: () =>
            'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
                getInteger(0, 15).toString(16)
            ),
    };
}
