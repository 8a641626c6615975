import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

export interface CommandInput {
    /** The arguments after the command's name. */
    args: string[];
    /** Absolute. `null` when `--data-directory` was not given. */
    dataDirectory: string | null;
}

/** Each file in commands/ exports one, as `runCommand`. A rejection sets exit code 1. */
export type Command = (input: CommandInput) => Promise<void>;

/** A wrong command line. It is printed with the usage and sets exit code 2. */
export class UsageError extends Error {}

/** Reads `--name VALUE` options and positional arguments. A value may start with a dash. */
export function parseOptions<Name extends string>(
    args: string[],
    names: readonly Name[]
): { options: Partial<Record<Name, string>>; positionals: string[] } {
    // Strict mode would refuse `--text "- milk"`, so the checks are made here.
    const { values, positionals } = parseArgs({
        args,
        options: Object.fromEntries(names.map((name) => [name, { type: 'string' }])),
        strict: false,
    });
    const options: Partial<Record<Name, string>> = {};
    for (const [givenName, value] of Object.entries(values)) {
        const name = names.find((candidate) => candidate === givenName);
        if (!name) throw new UsageError(`Unknown option --${givenName}`);
        if (typeof value !== 'string') throw new UsageError(`--${name} needs a value`);
        options[name] = value;
    }
    return { options, positionals };
}

/** `npm run` changes to the project's root, and records the caller's directory in `INIT_CWD`. */
export function resolveCallerPath(path: string): string {
    return resolve(process.env.INIT_CWD ?? '.', path);
}

/** Resolves when `text` has been handed to the system, so a slow pipe holds the command back. */
export function writeOutput(text: string): Promise<void> {
    return new Promise((resolveWrite, rejectWrite) => {
        process.stdout.write(text, (error) => (error ? rejectWrite(error) : resolveWrite()));
    });
}
