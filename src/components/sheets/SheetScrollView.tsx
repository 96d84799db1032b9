import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, TextInput, View, type ViewStyle } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

type SheetScrollViewProps = { contentStyle: ViewStyle; children: ReactNode };

/** Space above the focused input, so that its label stays visible. */
const FOCUSED_INPUT_MARGIN = 40;

/** The keyboard shrinks a sheet, so the focused input is scrolled back into view once it has opened. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        // The callback runs only for an input inside this view.
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) => {
          scrollRef.current?.scrollTo({ y: Math.max(0, top - FOCUSED_INPUT_MARGIN) });
        });
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
