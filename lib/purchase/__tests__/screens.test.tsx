import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { writeInboxEntry } from '@/lib/capture/write-inbox-entry';
import { PAYWALL_INTERVAL_MS } from '@/lib/purchase/hooks/use-paywall-on-opening';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { FAKE_PRODUCT } from '@/test/fakes/billing';
import { createFakeDevice } from '@/test/fakes/device';
import { insertTestItem } from '@/test/insert-test-item';
import { findCard, selectCards, typeSearchText } from '@/test/library-screen';
import { closePaywall, endTrial, findPaywall, queryPaywall } from '@/test/purchase';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

const TRIAL_LINE = 'Free for 5 days, then $19.99 once.';
const BUY_LABEL = 'Buy for $19.99';

function renderLockedApp(services: TestServices = createTestServices()) {
    return renderApp({
        services,
        seedStore: (store) =>
            Promise.all([endTrial(store), insertTestItem(store, { title: 'Lemons' })]),
    });
}

async function reopenApp({ runtime, services }: App) {
    const getOpeningCount = () => runtime.purchaseController.getState().checkedOpeningCount;
    const openingCount = getOpeningCount();
    await act(() => services.appLifecycle.setForeground(true));
    await waitFor(() => expect(getOpeningCount()).toBeGreaterThan(openingCount));
}

/** Waits for the launch's store query first: a trial that ends during it ends on opening. */
async function endTrialWhileOpen({ runtime, services }: App) {
    await waitFor(() => expect(runtime.purchaseController.getState().checkedOpeningCount).toBe(1));
    await act(() => services.clock.advanceTime(5 * millisecondsInDay));
}

describe('during the trial', () => {
    test('the library states the terms until the line is dismissed', async () => {
        await renderApp();
        await screen.findByText(TRIAL_LINE);

        await pressButton('Hide this message');

        await waitFor(() => expect(screen.queryByText(TRIAL_LINE)).toBeNull());
    });

    test('Settings counts the days down', async () => {
        const { services } = await renderApp();
        await pressDrawerRow('Settings');
        await screen.findByText('5 days left');

        await act(() => services.clock.advanceTime(2 * millisecondsInDay));

        expect(await screen.findByText('3 days left')).toBeOnTheScreen();
    });

    test('Settings restores a purchase', async () => {
        const { services } = await renderApp();
        await pressDrawerRow('Settings');
        services.billing.setEntitlement({ status: 'purchased', receiptId: 'receipt' });

        await pressButton('Restore Purchase');

        expect(await screen.findByText('Unlocked for life')).toBeOnTheScreen();
    });

    test('its end shows in the library without opening the paywall', async () => {
        const app = await renderApp();
        await screen.findByText(TRIAL_LINE);

        await endTrialWhileOpen(app);

        await screen.findByText('Your free days are over.');
        expect(queryPaywall()).toBeNull();
    });

    test('its end under an open sheet puts the paywall above the sheet', async () => {
        const app = await renderApp({
            seedStore: (store) => insertTestItem(store, { title: 'Lemons' }),
        });
        await selectCards('Lemons');
        await pressButton('Set Topic');
        await endTrialWhileOpen(app);

        await fireEvent.changeText(screen.getByLabelText('Find or create a topic'), 'Fruit');
        await pressButton(/^Create/);

        await findPaywall();
        const overlays = screen.getAllByTestId('overlay', { includeHiddenElements: true });
        expect(overlays.map((overlay) => overlay.props['aria-hidden'])).toEqual([true, false]);
    });
});

describe('on opening', () => {
    test('a purchase that the first store query finds never shows the paywall', async () => {
        const services = createTestServices();
        services.billing.setEntitlement({ status: 'purchased', receiptId: 'receipt' });
        const releaseResponses = services.billing.holdResponses();
        await renderLockedApp(services);
        await findCard('Lemons');
        expect(queryPaywall()).toBeNull();

        await act(releaseResponses);
        await pressDrawerRow('Settings');

        expect(await screen.findByText('Unlocked for life')).toBeOnTheScreen();
    });

    test('the closed paywall returns only after the interval', async () => {
        const app = await renderLockedApp();
        await closePaywall();

        await reopenApp(app);
        expect(queryPaywall()).toBeNull();

        await act(() => app.services.clock.advanceTime(PAYWALL_INTERVAL_MS));
        await reopenApp(app);
        expect(await findPaywall()).toBeOnTheScreen();
    });
});

describe('the paywall', () => {
    test('names Apple devices and family sharing on iOS', async () => {
        await renderLockedApp();

        expect(await screen.findByText('Shared with your family')).toBeOnTheScreen();
        expect(screen.getByText('On your iPhone, iPad and Mac')).toBeOnTheScreen();
    });

    test('names Android devices and no family sharing on Android', async () => {
        const services = {
            ...createTestServices(),
            device: createFakeDevice({ platform: 'android' }),
        };
        services.billing.setProduct({ ...FAKE_PRODUCT, isFamilyShareable: false });
        await renderLockedApp(services);
        await screen.findByText(BUY_LABEL);

        expect(screen.getByText(/^On your Android phone/)).toBeOnTheScreen();
        expect(screen.queryByText('Shared with your family')).toBeNull();
    });

    test('loads the price again after the store was unreachable', async () => {
        const services = createTestServices();
        services.billing.setFailure('unreachable');
        await renderLockedApp(services);
        await screen.findByText('The store can’t be reached');
        services.billing.setFailure(null);
        const releaseResponses = services.billing.holdResponses();

        await pressButton('Try Again');
        await screen.findByText('Getting the price…');
        await act(releaseResponses);

        expect(await screen.findByText(BUY_LABEL)).toBeOnTheScreen();
    });

    test('disables Restore while buying', async () => {
        const { services } = await renderLockedApp();
        await screen.findByText(BUY_LABEL);
        services.billing.holdResponses();

        void pressButton(BUY_LABEL);

        await screen.findByText('Waiting for the store…');
        expect(screen.getByRole('button', { name: 'Restore Purchase' })).toBeDisabled();
    });

    test.each([
        ['failed', 'The purchase didn’t go through'],
        ['unreachable', 'The store can’t be reached'],
    ] as const)('explains a %s purchase and offers Buy again', async (outcome, notice) => {
        const { services } = await renderLockedApp();
        services.billing.setPurchaseOutcome(outcome);

        await pressButton(BUY_LABEL);

        await screen.findByText(notice);
        expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
    });

    test('shows a pending purchase until it completes', async () => {
        const { services } = await renderLockedApp();
        services.billing.setPurchaseOutcome('pending');
        await pressButton(BUY_LABEL);
        await screen.findByText('Waiting for approval');

        await act(services.billing.completePurchase);

        expect(await screen.findByText('It’s yours for life.')).toBeOnTheScreen();
    });

    test('says when there is nothing to restore', async () => {
        await renderLockedApp();

        await pressButton('Restore Purchase');

        expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
    });
});

describe('while locked', () => {
    test('a share gets its card and search finds it', async () => {
        const { services } = await renderLockedApp();
        await closePaywall();

        await writeInboxEntry(services, { text: 'Quinces ripen in October' });
        await act(services.shareInbox.notifySubscribers);
        await screen.findByLabelText(/^Quinces/);
        await typeSearchText('quinces');

        expect(await screen.findByText('1 result')).toBeOnTheScreen();
    });

    test('an edit opens the paywall', async () => {
        await renderLockedApp();
        await closePaywall();

        await selectCards('Lemons');
        await pressButton('Archive');

        expect(await findPaywall()).toBeOnTheScreen();
    });
});
