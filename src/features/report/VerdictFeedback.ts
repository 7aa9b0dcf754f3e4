import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {ReportVerdict} from '../../domain/report';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useServices} from '../../shared/providers/ServicesProvider';

/**
 * Speaks the verdict when the screen gains focus, and plays a haptic when it changes.
 * It is a component because `useIsFocused` renders its caller on each change of focus.
 */
export function VerdictFeedback({verdict}: {verdict: ReportVerdict}): null {
  const {key, label, alert, headline} = verdict;
  const {haptics} = useServices();
  const isFocused = useIsFocused();
  const message = [`${label}.`, alert, headline].filter(Boolean).join(' ');
  useAnnouncement(isFocused ? message : null);
  useEffect(() => haptics.playFeedback(), [haptics, key]);
  return null;
}
