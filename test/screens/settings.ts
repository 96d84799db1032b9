import { pressButton } from '../actions/presses';

/** Starts on Home. */
export async function openSettingsRow(rowTitle: string) {
  await pressButton('Settings');
  await pressButton(new RegExp(`^${rowTitle}`));
}
