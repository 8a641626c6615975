import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { resolveCallerPath } from './cli/command';
import { runCommand as extractPages } from './cli/commands/extract-pages';
import MIN_SCORES from './page-scores.json';

/** Each page type's value of each metric. */
type Scores = Record<string, Record<string, number>>;

async function scoreDataset(pagesDirectory: string, datasetName: string): Promise<Scores> {
    const datasetDirectory = join(pagesDirectory, datasetName);
    const outputDirectory = mkdtempSync(join(tmpdir(), 'bowerbird-page-scores-'));
    try {
        const predictionsPath = join(outputDirectory, 'predictions.json');
        await extractPages({ args: [datasetDirectory, predictionsPath], dataDirectory: null });
        const scorerArgs = [
            join(pagesDirectory, 'score-pages.mjs'),
            join(datasetDirectory, 'cases.json'),
            predictionsPath,
        ];
        // The scorer prints a table, and then the same scores as one line of JSON.
        const lines = execFileSync(process.execPath, scorerArgs).toString().trim().split('\n');
        console.log([datasetName, ...lines.slice(0, -1)].join('\n'));
        return JSON.parse(lines.at(-1) ?? '');
    } finally {
        rmSync(outputDirectory, { recursive: true });
    }
}

function listDrops(scores: Scores, minScores: Scores): string[] {
    return Object.entries(minScores).flatMap(([pageType, metrics]) =>
        Object.entries(metrics).flatMap(([metric, minScore]) => {
            const score = scores[pageType]?.[metric] ?? 0;
            return score < minScore ? `${pageType} ${metric} is ${score}, below ${minScore}` : [];
        })
    );
}

/** Scores the extractor on each dataset, and fails when a score is below page-scores.json. */
async function checkPageScores(pagesDirectory: string | undefined): Promise<void> {
    if (!pagesDirectory) throw new Error('Usage: npm run test:pages -- PAGES_DIRECTORY');
    for (const [datasetName, minScores] of Object.entries(MIN_SCORES)) {
        const scores = await scoreDataset(resolveCallerPath(pagesDirectory), datasetName);
        for (const drop of listDrops(scores, minScores)) {
            console.error(`${datasetName}: ${drop}`);
            process.exitCode = 1;
        }
    }
}

checkPageScores(process.argv[2]).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
