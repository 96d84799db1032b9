import { api, type Entitlement } from '@/api/generated';
import { FREE_ENTITLEMENT } from '@/lib/billing/entitlement';
import { createUnavailableBilling } from '@/services/billing';
import { buildUser } from '@test/factories/records';
import { buildProEntitlement } from '@test/fakes/createFakeBilling';
import { buildErrorResponse } from '@test/fakes/createFakeServer';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { flushPromises } from '@test/fakes/fakeClock';
import { createTestStore } from '@test/store/createTestStore';

import { selectEntitlement } from './slice';
import { purchasePlan, refreshEntitlement } from './thunks';
import { flushPersistedState } from '../persistence/thunks';
import { signOut } from '../session/endSession';
import { completeSignIn } from '../session/thunks';

function deferResult(mock: jest.Mock) {
  let resolveResult: (entitlement: Entitlement) => void;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveResult = resolve)));
  return resolveResult!;
}

describe('the cached entitlement', () => {
  it('comes from the server with the production service', async () => {
    const services = Object.assign(createFakeServices(), { createBilling: createUnavailableBilling });
    services.server.stub('GET /entitlement', { body: buildProEntitlement() });
    const { store } = await createTestStore({ services });

    await store.dispatch(refreshEntitlement());

    expect(selectEntitlement(store.getState()).tier).toBe('pro');
  });

  it('survives a restart without a connection', async () => {
    const { store, services } = await createTestStore({ isPro: true });
    await store.dispatch(flushPersistedState());
    services.billing.getEntitlement.mockRejectedValue(new Error('Offline'));

    const { store: restartedStore } = await createTestStore({ services });

    expect(selectEntitlement(restartedStore.getState()).tier).toBe('pro');
  });

  it('is refreshed when the server refuses a paid route', async () => {
    const { store, services, server } = await createTestStore({ isPro: true });
    services.billing.setEntitlement(FREE_ENTITLEMENT);
    server.stub('GET /recaps/1', buildErrorResponse(402, 'pro_required'));

    await store.dispatch(api.endpoints.getRecap.initiate({ recapId: '1' }));
    await flushPromises();

    expect(selectEntitlement(store.getState()).tier).toBe('free');
  });

  it('ignores a refresh that began before a purchase', async () => {
    const { store, services } = await createTestStore();
    const resolveRefresh = deferResult(services.billing.getEntitlement);
    const refresh = store.dispatch(refreshEntitlement());
    await store.dispatch(purchasePlan('annual'));

    resolveRefresh(FREE_ENTITLEMENT);
    await refresh;

    expect(selectEntitlement(store.getState()).tier).toBe('pro');
  });

  it("ignores the previous account's purchase", async () => {
    const { store, services } = await createTestStore();
    const resolvePurchase = deferResult(services.billing.purchase);
    const purchase = store.dispatch(purchasePlan('annual'));
    await store.dispatch(signOut());
    await store.dispatch(completeSignIn({ token: 'other-token', user: buildUser() }));

    resolvePurchase(buildProEntitlement());
    await purchase;

    expect(selectEntitlement(store.getState()).tier).toBe('free');
  });
});
