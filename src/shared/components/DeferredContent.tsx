import React, {startTransition, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import {Entrance} from './Entrance';

/**
 * Mounts `children` in a background render and fades them in, so that the heading and
 * the actions of a new screen do not wait for its cards. Later updates are not deferred.
 */
export function DeferredContent({
  children,
}: {
  children: ReactNode;
}): React.JSX.Element {
  // Not `useDeferredValue`, which would mount a nested instance in the same render.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => startTransition(() => setIsReady(true)), []);
  return isReady ? (
    <Entrance style={styles.content}>{children}</Entrance>
  ) : (
    <View aria-busy style={styles.content} />
  );
}

const styles = StyleSheet.create({content: {flexGrow: 1, gap: spacing.md}});
