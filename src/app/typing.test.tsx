import { fireEvent, screen } from '@testing-library/react-native';

import { ChannelMessages } from '@/components/channel/ChannelMessages';
import { pressButton, pressControl } from '@test/actions/presses';
import { buildCommunity } from '@test/factories/communities';
import { buildCall, buildCheckIn, buildJournalEntry } from '@test/factories/records';
import { createFakeServer } from '@test/fakes/createFakeServer';
import { renderApp } from '@test/render/renderApp';
import { openWizardStep } from '@test/screens/callWizard';
import { openCommunity, stubCommunity } from '@test/screens/communities';
import { finishTransitions, installWellnessClock } from '@test/screens/wellness';

import { CallsScreen } from './calls/CallsScreen';
import { CrewScreen } from './crew/CrewScreen';
import { HomeScreen } from './home/HomeScreen';
import { JournalScreen } from './journal/JournalScreen';
import { LogCallScreen } from './logCall/LogCallScreen';
import { WellnessScreen } from './wellness/WellnessScreen';

const COMMUNITY = buildCommunity();

installWellnessClock();

beforeEach(async () => {
  const server = createFakeServer();
  stubCommunity(server, COMMUNITY, { messages: [{ body: 'Coffee is on' }] });
  await renderApp({
    server,
    records: { calls: [buildCall()], check_ins: [buildCheckIn()], journal_entries: [buildJournalEntry()] },
  });
});

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await finishTransitions();
}

/** Returns a function that names the elements inside `components` that have received new props since. */
function trackRenders(...components) {
  const listElements = () =>
    components.flatMap((component) => screen.UNSAFE_getByType(component).findAll(() => true));
  const initialProps = new Set(listElements().map(({ props }) => props));
  return () =>
    listElements()
      .filter(({ props }) => !initialProps.has(props))
      .map(({ type }) => type.name ?? type.displayName ?? type);
}

async function openWizardAboveCallLists(stepNumber) {
  await pressControl('tab', 'Calls');
  await pressControl('tab', 'Home');
  await pressButton('Log call');
  await pressControl('radio', 'Chest pain');
  await openWizardStep(stepNumber);
}

// The first keystroke creates a draft, which a list may show, so each test tracks the later ones.

it('re-renders the wizard while call notes are typed', async () => {
  await openWizardAboveCallLists(7);
  await typeText('Call notes', 'L');
  const listRenderedElements = trackRenders(LogCallScreen);

  await typeText('Call notes', 'Long night');

  expect(listRenderedElements()).toContain('TextInput');
});

it.each([
  { stepNumber: 4, label: 'HR', text: '112' },
  { stepNumber: 7, label: 'Call notes', text: 'Long night' },
])('re-renders no call list while typing in $label', async ({ stepNumber, label, text }) => {
  await openWizardAboveCallLists(stepNumber);
  await typeText(label, text[0]);
  const listRenderedElements = trackRenders(HomeScreen, CallsScreen);

  await typeText(label, text);

  expect(listRenderedElements()).toEqual([]);
});

it('re-renders no entry list while a journal entry is typed', async () => {
  await pressControl('tab', 'Wellness');
  await pressButton('All entries');
  await pressButton('New entry');
  await typeText('Your entry', 'L');
  const listRenderedElements = trackRenders(HomeScreen, WellnessScreen, JournalScreen);

  await typeText('Your entry', 'Long night');

  expect(listRenderedElements()).toEqual([]);
});

it('re-renders no message list or community list while a message is typed', async () => {
  await openCommunity(COMMUNITY);
  await typeText('Message', 'L');
  const listRenderedElements = trackRenders(HomeScreen, CrewScreen, ChannelMessages);

  await typeText('Message', 'Long night');

  expect(listRenderedElements()).toEqual([]);
});
