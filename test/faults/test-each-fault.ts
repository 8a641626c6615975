import noop from 'lodash/noop';
import { addCleanup } from '@/test/cleanup';
import { createFaultyProcess, FAULTS, type Fault } from './faulty-process';
import { expectLibraryIntact } from './library-invariants';
import { createUnflushedServices, type Library, withLibrary } from './with-library';

const TEST_TIMEOUT_MS = 180_000;

export interface FaultScenario<Fixture, Result> {
    /** Also interrupts the steps of the launch, which are the same for every operation. */
    interruptsLaunch?: boolean;
    /** Prepares the library in an earlier process. */
    arrange(library: Library): Promise<Fixture>;
    /** The operation that the fault interrupts. */
    run(library: Library, fixture: Fixture): Promise<Result>;
    /** Runs after the restart. `result` is absent unless `run` resolved, and so told the user. */
    verify(library: Library, fixture: Fixture, result: Result | undefined): Promise<void>;
}

/** Returns `false` when the operation has fewer steps than `stepIndex`. */
async function interruptStep<Fixture, Result>(
    scenario: FaultScenario<Fixture, Result>,
    fault: Fault,
    stepIndex: number
): Promise<boolean> {
    const services = createUnflushedServices();
    const fixture = await withLibrary(services, scenario.arrange);

    const faultyProcess = createFaultyProcess(services, fault, stepIndex);
    let result: Result | undefined;
    if (scenario.interruptsLaunch) faultyProcess.startCountingSteps();
    const operation = withLibrary(faultyProcess.services, async (library) => {
        if (!scenario.interruptsLaunch) faultyProcess.startCountingSteps();
        result = await scenario.run(library, fixture);
    });
    await Promise.race([operation.catch(noop), faultyProcess.killed]);
    await faultyProcess.terminate();

    await withLibrary(services, async (library) => {
        await expectLibraryIntact(library);
        await scenario.verify(library, fixture, result);
    });
    return faultyProcess.hasStruck();
}

/** Declares one test per kind of fault. Each interrupts `scenario` at every one of its steps. */
export function testEachFault<Fixture, Result>(
    title: string,
    scenario: FaultScenario<Fixture, Result>
): void {
    test.each(FAULTS)(
        `after %s at any step, ${title}`,
        async (fault) => {
            const logError = jest.spyOn(console, 'error').mockImplementation(noop);
            addCleanup(() => logError.mockRestore());
            let stepIndex = 0;
            try {
                while (await interruptStep(scenario, fault, stepIndex)) stepIndex++;
            } catch (error) {
                throw new Error(`The ${fault} fault at step ${stepIndex} failed`, { cause: error });
            }
            expect(stepIndex).toBeGreaterThan(0);
        },
        TEST_TIMEOUT_MS
    );
}
