/** Draws nothing. `pickDateTime` in test/pickers.ts calls its onChange prop. */
export function FakeDateTimePicker() {
  return null;
}
