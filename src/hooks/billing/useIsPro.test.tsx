import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { emitAppState } from '@test/actions/emitAppState';
import { buildProEntitlement } from '@test/fakes/createFakeBilling';
import { renderWithStore } from '@test/render/renderWithStore';

import { useIsPro } from './useIsPro';

function TierLabel() {
  return <Text>{useIsPro() ? 'pro' : 'free'}</Text>;
}

describe('useIsPro', () => {
  it('turns false at the cached expiry without a connection', async () => {
    const { services } = await renderWithStore(<TierLabel />, { isPro: true });
    services.billing.getEntitlement.mockRejectedValue(new Error('Offline'));
    await screen.findByText('pro');

    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(buildProEntitlement().expires_at!));
    await act(async () => emitAppState('active'));
    nowSpy.mockRestore();

    expect(screen.getByText('free')).toBeVisible();
  });
});
