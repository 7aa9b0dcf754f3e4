import type {LucideIcon} from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import React from 'react';
import type {Tone} from '../../config/designTokens';
import type {StorageFailure} from '../../services/inspections/openStorage';
import {Screen} from './Screen';
import {StatusView} from './StatusView';

const FAILURE_CONTENT: Record<
  StorageFailure,
  {icon: LucideIcon; tone: Tone; title: string; message: string}
> = {
  corrupt: {
    icon: FileX,
    tone: 'fail',
    title: 'Your saved reports are damaged',
    message:
      'OnceOver has left them as they are. Restart your phone and try again. Reinstalling the app gives you a fresh start, but removes the reports.',
  },
  newerVersion: {
    icon: CircleArrowUp,
    tone: 'accent',
    title: 'Update OnceOver to continue',
    message:
      'Your reports were saved by a newer version of the app. They are safe, and will open once you update.',
  },
  failed: {
    icon: HardDrive,
    tone: 'warn',
    title: 'Your reports couldn’t be opened',
    message:
      'Nothing was changed. Check that your phone has free space, then try again. If it keeps happening, reinstalling the app gives you a fresh start, but removes the reports.',
  },
};

interface StorageFailureScreenProps {
  failure: StorageFailure;
  onRetry: () => void;
}

export function StorageFailureScreen({
  failure,
  onRetry,
}: StorageFailureScreenProps): React.JSX.Element {
  return (
    <Screen>
      <StatusView
        {...FAILURE_CONTENT[failure]}
        action={{label: 'Retry', onPress: onRetry}}
      />
    </Screen>
  );
}
