import { act, screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '@/lib/billing/entitlement';
import { emitAppState } from '@test/actions/emitAppState';
import { pressButton } from '@test/actions/presses';
import { renderApp } from '@test/render/renderApp';
import { buildAiMessage, createCompanionServer, REPLY_TEXT } from '@test/screens/companion';

async function openExpiredConversation() {
  const { services } = await renderApp({ isPro: true, server: createCompanionServer([buildAiMessage()]) });
  await pressButton(/Want to talk one through/);
  await pressButton('I agree');
  services.billing.setEntitlement(FREE_ENTITLEMENT);
  await act(async () => emitAppState('active'));
  await screen.findByText('New messages need Pro');
}

describe('companion history after the plan expires', () => {
  it('stays readable without a composer', async () => {
    await openExpiredConversation();

    expect(await screen.findByText(REPLY_TEXT)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('deletes one conversation', async () => {
    await openExpiredConversation();

    await pressButton('Conversation options');
    await pressButton('Delete this conversation');
    await pressButton('Delete conversation');

    expect(await screen.findByText('Start anywhere')).toBeOnTheScreen();
  });

  it('deletes all conversations', async () => {
    await openExpiredConversation();

    await pressButton('Conversation options');
    await pressButton('All conversations');
    await pressButton('Delete all');
    await pressButton('Delete all conversations');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  it('has no card on Home', async () => {
    await openExpiredConversation();

    await pressButton('Go back');

    await screen.findByRole('button', { name: 'Log call' });
    expect(screen.queryByText('Want to talk one through?')).toBeNull();
  });
});
