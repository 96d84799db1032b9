import { createContext, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TintContext } from '@/hooks/useTint';

import { type SheetContentProps, SheetPanel } from './SheetPanel';

type SheetEntry = { id: string; content: SheetContentProps; tint: ColorName; isOpen: boolean };

type SheetRegistry = {
  /** Opens the sheet above the others, or updates its content if it is already mounted. */
  showSheet: (id: string, content: SheetContentProps, tint: ColorName) => void;
  /** Starts the exit animation, during which the sheet keeps its last content. */
  hideSheet: (id: string) => void;
};

type SheetHostProps = { children: ReactNode };

export const SheetRegistryContext = createContext<SheetRegistry | null>(null);

function upsertEntry(entries: SheetEntry[], newEntry: SheetEntry): SheetEntry[] {
  return entries.some((entry) => entry.id === newEntry.id)
    ? entries.map((entry) => (entry.id === newEntry.id ? newEntry : entry))
    : [...entries, newEntry];
}

/**
 * Draws every Sheet above children. Sheets are ordinary views and not native modals: iOS cannot present a
 * modal while it dismisses another, and a native modal would stay above any view that must cover the app.
 */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const topEntry = entries.findLast((entry) => entry.isOpen);

  const registry = useMemo<SheetRegistry>(
    () => ({
      showSheet: (id, content, tint) =>
        setEntries((current) => upsertEntry(current, { id, content, tint, isOpen: true })),
      hideSheet: (id) =>
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        ),
    }),
    [],
  );

  function removeClosedEntry(id: string): void {
    setEntries((current) => current.filter((entry) => entry.id !== id || entry.isOpen));
  }

  return (
    <SheetRegistryContext value={registry}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {entries.map((entry) => (
        <View
          key={entry.id}
          aria-hidden={entry !== topEntry}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !entry.isOpen && styles.closing]}
        >
          <TintContext value={entry.tint}>
            <SheetPanel
              {...entry.content}
              isOpen={entry.isOpen}
              onExited={() => removeClosedEntry(entry.id)}
            />
          </TintContext>
        </View>
      ))}
    </SheetRegistryContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
