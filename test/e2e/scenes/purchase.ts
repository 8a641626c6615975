import type { Page } from 'playwright-core';
import { pressButton, selectCards } from '@/test/e2e/harness/library-page';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import type { Scene } from '@/test/e2e/harness/scene';

const BUY_LABEL = 'Buy for $19.99';

async function setTrialDay(page: Page, dayCount: number): Promise<void> {
    await page.getByText(/^Free for 5 days/).waitFor();
    await page.evaluate((days) => window.preview.settings.clockOffsetDays.setValue(days), dayCount);
}

async function showPaywall(page: Page): Promise<void> {
    await setTrialDay(page, 6);
    await page.getByText('Pay once. Keep it for life.').waitFor();
}

function holdStoreResponses(page: Page): Promise<void> {
    return page.evaluate(() => void window.preview.services.billing.holdResponses());
}

/** Presses a button of the paywall, and waits for `expectedText`. */
async function pressPaywallButton(page: Page, label: string, expectedText: string): Promise<void> {
    await page.getByRole('dialog').getByRole('button', { name: label }).click();
    await page.getByRole('dialog').getByText(expectedText).waitFor();
}

function createAttemptScene(name: string, label: string, expectedText: string): Scene {
    return {
        name,
        async arrange(page) {
            await showPaywall(page);
            await pressPaywallButton(page, label, expectedText);
        },
    };
}

function createWaitingScene(name: string, label: string, expectedText: string): Scene {
    return {
        name,
        async arrange(page) {
            await showPaywall(page);
            await holdStoreResponses(page);
            await pressPaywallButton(page, label, expectedText);
        },
    };
}

export const scenes: Scene[] = [
    { name: 'paywall-locked', arrange: showPaywall },
    {
        name: 'paywall-empty-android',
        library: 'empty',
        parameters: { os: 'android' },
        arrange: showPaywall,
    },
    { name: 'paywall-trial', arrange: (page) => page.getByText(/^Free for 5 days/).click() },
    { name: 'paywall-small-phone', width: 320, height: 568, arrange: showPaywall },
    { name: 'paywall-tablet', width: 1194, arrange: showPaywall },
    { name: 'paywall-offline', parameters: { network: 'offline' }, arrange: showPaywall },
    {
        ...createWaitingScene('paywall-loading-price', 'Try Again', 'Getting the price…'),
        parameters: { billing: 'unreachable' },
    },
    createWaitingScene('paywall-buying', BUY_LABEL, 'Waiting for the store…'),
    createWaitingScene('paywall-restoring', 'Restore Purchase', 'Looking for your purchase…'),
    {
        ...createAttemptScene('paywall-pending', BUY_LABEL, 'Waiting for approval'),
        parameters: { billing: 'pending' },
    },
    {
        ...createAttemptScene('paywall-failed', BUY_LABEL, 'The purchase didn’t go through'),
        parameters: { billing: 'failed' },
    },
    createAttemptScene('paywall-nothing-to-restore', 'Restore Purchase', 'No purchase to restore'),
    createAttemptScene('paywall-unlocked', BUY_LABEL, 'It’s yours for life.'),
    {
        name: 'paywall-above-sheet',
        async arrange(page) {
            await selectCards(page, 'Four days hut to hut');
            await pressButton(page, 'Set Topic');
            await showPaywall(page);
        },
    },
    { name: 'library-trial', arrange: (page) => setTrialDay(page, 0) },
    {
        name: 'library-locked',
        async arrange(page) {
            await showPaywall(page);
            await pressButton(page, 'Close');
        },
    },
    {
        name: 'settings-trial',
        async arrange(page) {
            await setTrialDay(page, 2);
            await pressDrawerRow(page, 'Settings');
        },
    },
    {
        name: 'settings-nothing-to-restore',
        async arrange(page) {
            await showPaywall(page);
            await pressButton(page, 'Close');
            await pressDrawerRow(page, 'Settings');
            await pressButton(page, 'Restore Purchase');
            await page.getByText('No purchase to restore').waitFor();
        },
    },
    {
        name: 'settings-purchased',
        async arrange(page) {
            await pressDrawerRow(page, 'Settings');
            await page.evaluate(() => window.preview.services.billing.completePurchase());
            await page.getByText('Unlocked for life').waitFor();
        },
    },
];
