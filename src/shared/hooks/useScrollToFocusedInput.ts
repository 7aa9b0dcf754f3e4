import {useEffect} from 'react';
import type {RefObject} from 'react';
import {Keyboard, TextInput} from 'react-native';
import type {ScrollView, View} from 'react-native';

/** Leaves the field's label visible above it. */
const LABEL_CLEARANCE = 48;

/** Scrolls the focused input inside `contentRef` into view when the keyboard opens. */
export function useScrollToFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top) =>
            scrollRef.current?.scrollTo({
              y: Math.max(0, top - LABEL_CLEARANCE),
            }),
        );
      }
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);
}
