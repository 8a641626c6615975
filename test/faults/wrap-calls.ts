import mapValues from 'lodash/mapValues';

export interface ServiceCall {
    name: string;
    callArguments: unknown[];
    run(): Promise<unknown>;
}

const SYNCHRONOUS_METHODS = ['getUri', 'subscribe'];

/** Returns `service` with `wrapCall` around each of its asynchronous methods. */
export function wrapCalls<Service extends object>(
    service: Service,
    wrapCall: (call: ServiceCall) => Promise<unknown>
): Service {
    return mapValues(service, (member, name) =>
        typeof member === 'function' && !SYNCHRONOUS_METHODS.includes(name)
            ? (...callArguments: unknown[]) =>
                  wrapCall({ name, callArguments, run: () => member(...callArguments) })
            : member
    ) as Service;
}
