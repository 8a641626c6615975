import type { z } from 'zod';
import type { Unsubscribe } from '@/services/subscription';
import { createEmitter } from '@/utils/emitter';

/** A value of the preview that the URL, the dev panel and tests can all set. */
export interface UrlSetting<Value> {
    getValue(): Value;
    setValue(value: Value): void;
    subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** Keeps the value in the URL parameter `name`, so that it survives a reload. */
export function createUrlSetting<Value extends string | number>(
    name: string,
    schema: z.ZodType<Value>,
    defaultValue: NoInfer<Value>
): UrlSetting<Value> {
    const changes = createEmitter<Value>();
    const parameter = new URLSearchParams(location.search).get(name);
    const parsed = schema.safeParse(parameter ?? defaultValue);
    if (!parsed.success) console.error(`The URL parameter ${name} cannot be "${parameter}".`);
    let currentValue = parsed.data ?? defaultValue;

    return {
        getValue: () => currentValue,
        setValue(value) {
            currentValue = value;
            const url = new URL(location.href);
            if (value === defaultValue) url.searchParams.delete(name);
            else url.searchParams.set(name, String(value));
            history.replaceState(history.state, '', url);
            changes.emit(value);
        },
        subscribe: changes.subscribe,
    };
}
