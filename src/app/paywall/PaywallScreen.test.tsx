import { act, screen } from '@testing-library/react-native';

import { createUnavailableBilling } from '@/services/billing';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCall } from '@test/factories/records';
import { buildProEntitlement } from '@test/fakes/createFakeBilling';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderApp } from '@test/render/renderApp';

const COMPANION_HEADING = { name: 'Silent until you ask' };

async function openPaywall(services = createFakeServices()) {
  await renderApp({ services, records: { calls: [buildCall({ dispatch_type: 'fall' })] } });
  await pressButton(/^Fall/);
  await pressButton(/Talk it through/);
  await screen.findByRole('heading', { name: 'Tailboard Pro' });
  return services;
}

describe('Paywall', () => {
  it('preselects the annual plan and states its trial and renewal terms', async () => {
    await openPaywall();

    expect(await screen.findByRole('radio', { name: /Annual/ })).toBeChecked();
    expect(screen.getByText('7-day free trial')).toBeVisible();
    expect(screen.getByText('Free for 7 days, then $39.99 a year until you cancel.')).toBeVisible();
  });

  it('opens the tapped feature after a purchase', async () => {
    await openPaywall();

    await pressButton('Start free trial');

    expect(await screen.findByRole('heading', COMPANION_HEADING)).toBeVisible();
  });

  it('does not open the tapped feature when it is closed', async () => {
    await openPaywall();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: /Talk it through/ })).toBeVisible();
    expect(screen.queryByRole('heading', COMPANION_HEADING)).toBeNull();
  });

  it('buys the selected plan', async () => {
    const { billing } = await openPaywall();

    await pressControl('radio', /Monthly/);
    await pressButton('Subscribe');

    expect(billing.purchase.mock.calls).toEqual([['monthly']]);
  });

  it('says that a cancelled purchase was not charged', async () => {
    const { billing } = await openPaywall();
    billing.purchase.mockResolvedValueOnce(null);

    await pressButton('Start free trial');

    expect(await screen.findByText("You haven't been charged.")).toBeVisible();
  });

  it('reports a failed purchase', async () => {
    const { billing } = await openPaywall();
    billing.purchase.mockRejectedValueOnce(new Error('Declined'));

    await pressButton('Start free trial');

    expect(await screen.findByText("The purchase didn't go through")).toBeVisible();
  });

  it('opens the tapped feature after a restore', async () => {
    const { billing } = await openPaywall();
    billing.restore.mockResolvedValueOnce(buildProEntitlement());

    await pressButton('Restore purchase');

    expect(await screen.findByRole('heading', COMPANION_HEADING)).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText('No active plan found')).toBeVisible();
  });

  it('names the expiry date and offers no second trial', async () => {
    const services = createFakeServices();
    services.billing.setEntitlement(
      buildProEntitlement({ tier: 'free', expires_at: '2020-03-05T17:00:00.000Z' }),
    );

    await openPaywall(services);

    expect(screen.getByText('Your plan ended Mar 5, 2020')).toBeVisible();
    expect(await screen.findByText('Renews at $39.99 a year until you cancel.')).toBeVisible();
  });

  it('loads the plans again after a failure', async () => {
    const services = createFakeServices();
    services.billing.getPlans.mockRejectedValueOnce(new Error('Store unreachable'));
    await openPaywall(services);

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeVisible();
  });

  it('says that a purchase needs a connection', async () => {
    const { server, network } = await openPaywall();
    server.setReachable(false);

    await act(async () => network.emitChange(false));

    expect(screen.getByText('Buying or restoring a plan needs a connection.')).toBeVisible();
  });

  it('reports purchases as unavailable with the production service', async () => {
    await openPaywall(Object.assign(createFakeServices(), { createBilling: createUnavailableBilling }));

    expect(await screen.findByText("Purchases aren't available right now")).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
