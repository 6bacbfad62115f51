import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DAY_MS, launchIntoLiveMatch, launchIntoMatch } from '../helpers/appScenarios';
import { advanceTime, restartApp } from '../helpers/launchApp';
import { hangCalls } from '../helpers/serviceFaults';
import { doubleTap, getControl, openMatch, press, queryControl } from '../helpers/userActions';

const PURCHASE_DELAY_MS = 500;
const TIMEOUT_TEXT = 'The store is taking too long. Please try again.';

/** Opens the Paywall from a summary's Export report. `billingState` is applied just before. */
async function openPaywall(billingState) {
  const services = await launchIntoMatch();
  Object.assign(services.billing, billingState);
  await press('Export report');
  return services;
}

async function completePurchase() {
  await press('Purchase');
  await advanceTime(PURCHASE_DELAY_MS);
}

function isLocked(name) {
  return getControl(name).props.accessibilityHint === 'Needs Pushback Pro';
}

describe('the offer', () => {
  test('lists only the features of this platform', async () => {
    await openPaywall();

    ['Cards that time themselves', 'PDF match reports', 'Live on your lock screen'].forEach(
      (title) => expect(screen.getByText(title)).toBeOnTheScreen(),
    );
    expect(screen.queryByText('Apple Watch control') !== null).toBe(Platform.OS === 'ios');
  });

  test('shows both plans with the yearly one selected', async () => {
    await openPaywall();

    expect(getControl('Yearly, €14.99 per year', 'radio')).toBeChecked();
    expect(getControl('Monthly, €1.99 per month', 'radio')).not.toBeChecked();
    expect(screen.getByText('Save 37%')).toBeOnTheScreen();
  });

  test('closes in one tap and leaves the control locked', async () => {
    await openPaywall();

    await press('Close');

    expect(isLocked('Export report')).toBe(true);
  });

  test('disables Purchase while the plans load', async () => {
    await openPaywall({ isSlow: true });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(getControl('Purchase')).toBeDisabled();
  });

  test('offers Retry when the plans have not loaded after 15 s', async () => {
    await openPaywall({ isSlow: true });

    await advanceTime(15_000);

    expect(getControl('Retry')).toBeEnabled();
  });

  test('says that the store is not available, and loads the plans on Retry', async () => {
    const { billing } = await openPaywall({ failureCode: 'unavailable' });
    expect(screen.getByText('The store is not available')).toBeOnTheScreen();
    billing.failureCode = null;

    await press('Retry');

    expect(getControl('Purchase')).toBeEnabled();
  });

  test('shows the subscribed state when a purchase is approved elsewhere', async () => {
    const { billing } = await openPaywall();

    await act(() => billing.grantSubscription());

    expect(screen.getByText('You have Pushback Pro')).toBeOnTheScreen();
    expect(queryControl('Purchase')).toBeNull();
  });

  test('links to the privacy statement', async () => {
    await openPaywall();

    await press('Privacy', 'link');

    expect(screen.getByText(/^Pushback collects no data/)).toBeOnTheScreen();
  });
});

describe('Purchase', () => {
  test('returns to the control that opened the Paywall, now unlocked', async () => {
    await launchIntoLiveMatch();
    await press('Add card');

    await completePurchase();

    expect(screen.getByText('Pushback Pro is unlocked.')).toBeOnTheScreen();
    expect(isLocked('Add card')).toBe(false);
  });

  test('buys the selected plan once on a double tap', async () => {
    const { billing } = await openPaywall();
    const purchasePlan = jest.spyOn(billing, 'purchase');
    await press(/^Monthly/, 'radio');

    await doubleTap('Purchase');

    expect(purchasePlan.mock.calls).toEqual([['pro.monthly']]);
  });

  test('is busy and disables the other controls while the store answers', async () => {
    await openPaywall();

    await press('Purchase');

    expect(getControl('Purchase')).toBeBusy();
    expect(getControl('Restore')).toBeDisabled();
    expect(getControl(/^Monthly/, 'radio')).toBeDisabled();
  });

  test.each([
    ['cancelled', 'Purchase cancelled. You have not been charged.'],
    ['refused', 'The store refused the purchase.'],
    ['unavailable', 'The store is not available. Try again later.'],
    ['pending', 'Your purchase is waiting for approval. Pro unlocks once it is approved.'],
  ])('explains the failure "%s" and stays on offer', async (failureCode, expectedText) => {
    const { billing } = await openPaywall();
    billing.failureCode = failureCode;

    await completePurchase();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getControl('Purchase')).toBeEnabled();
  });

  test('times out after 15 s with a retry message', async () => {
    const { billing } = await openPaywall();
    hangCalls(billing, 'purchase');
    await press('Purchase');

    await advanceTime(14_999);
    expect(getControl('Purchase')).toBeBusy();
    await advanceTime(1);

    expect(screen.getByText(TIMEOUT_TEXT)).toBeOnTheScreen();
    expect(getControl('Purchase')).toBeEnabled();
  });

  test('unlocks when it succeeds after the timeout', async () => {
    const { billing } = await openPaywall();
    billing.isSlow = true;
    await press('Purchase');

    await advanceTime(20_500);

    expect(screen.getByText('You have Pushback Pro')).toBeOnTheScreen();
  });

  test('closes no other screen when it succeeds after the Paywall was closed', async () => {
    await openPaywall();
    await press('Purchase');
    await press('Close');

    await advanceTime(PURCHASE_DELAY_MS);

    expect(isLocked('Export report')).toBe(false);
  });
});

describe('Restore', () => {
  test('says that there is nothing to restore', async () => {
    await openPaywall();

    await press('Restore');

    expect(screen.getByText('There is nothing to restore.')).toBeOnTheScreen();
  });

  test('unlocks an earlier purchase and returns', async () => {
    const { billing } = await openPaywall();
    const earlierPurchase = billing.purchase('pro.yearly');
    await advanceTime(PURCHASE_DELAY_MS);
    await earlierPurchase;

    await press('Restore');

    expect(isLocked('Export report')).toBe(false);
  });

  test('times out after 15 s', async () => {
    const { billing } = await openPaywall();
    hangCalls(billing, 'restore');
    await press('Restore');

    await advanceTime(15_000);

    expect(screen.getByText(TIMEOUT_TEXT)).toBeOnTheScreen();
  });
});

test.each([
  ['unlocked for exactly 7 days', 7 * DAY_MS, false],
  ['locked after 7 days', 7 * DAY_MS + 1, true],
])('leaves a subscriber without a store %s', async (_, closedMs, expectedIsLocked) => {
  const services = await launchIntoMatch({ isSubscriber: true });
  services.billing.failureCode = 'unavailable';

  await restartApp(services, { closedMs });
  await openMatch();

  expect(isLocked('Export report')).toBe(expectedIsLocked);
});
