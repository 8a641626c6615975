import { type Command, resolveCallerPath, UsageError } from './command';

interface CommandEntry {
    name: string;
    usage: string;
    /** Only the command that runs is loaded, which keeps start-up short. */
    load(): Promise<{ runCommand: Command }>;
}

const COMMANDS: CommandEntry[] = [
    {
        name: 'share',
        usage: '[--text TEXT] [--subject TEXT] [FILE...]',
        load: () => import('./commands/share'),
    },
    { name: 'list', usage: '', load: () => import('./commands/list') },
    { name: 'search', usage: 'QUERY', load: () => import('./commands/search') },
    {
        name: 'import',
        usage: '[--date-order day-first|month-first] FILE',
        load: () => import('./commands/import'),
    },
    {
        name: 'export',
        usage: 'FILE.html|FILE.csv|FILE.zip',
        load: () => import('./commands/export'),
    },
    {
        name: 'sync',
        usage: '[--switch-account] CLOUD_DIRECTORY',
        load: () => import('./commands/sync'),
    },
    {
        name: 'extract-pages',
        usage: 'DATASET_DIRECTORY OUTPUT_FILE',
        load: () => import('./commands/extract-pages'),
    },
];

const USAGE = [
    'Usage: npm run -s cli -- --data-directory DIR <command>',
    ...COMMANDS.map(({ name, usage }) => `  ${name} ${usage}`.trimEnd()),
].join('\n');

/** Takes a leading `--data-directory DIR` or `--data-directory=DIR` off `args`. */
function splitDataDirectory(args: string[]): [dataDirectory: string | null, rest: string[]] {
    const [first = '', ...rest] = args;
    const match = /^--data-directory(?:=(.*))?$/s.exec(first);
    if (!match) return [null, args];
    const directory = match[1] ?? rest.shift();
    if (!directory) throw new UsageError('--data-directory needs a value');
    return [resolveCallerPath(directory), rest];
}

async function runCommandLine(commandLine: string[]): Promise<void> {
    const [dataDirectory, [name, ...args]] = splitDataDirectory(commandLine);
    if (name === '--help') return console.log(USAGE);
    const command = COMMANDS.find((candidate) => candidate.name === name);
    if (!command) throw new UsageError(name ? `Unknown command ${name}` : 'No command given');
    const { runCommand } = await command.load();
    await runCommand({ args, dataDirectory });
}

function reportError(error: NodeJS.ErrnoException): void {
    // The reader, such as `head`, has seen enough.
    if (error.code === 'EPIPE') return;
    console.error(error instanceof UsageError ? `${error.message}\n${USAGE}` : error.message);
    process.exitCode = error instanceof UsageError ? 2 : 1;
}

process.stdout.on('error', reportError);
runCommandLine(process.argv.slice(2)).catch(reportError);
