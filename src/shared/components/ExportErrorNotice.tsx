import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import {Notice} from './Notice';

interface ExportErrorNoticeProps {
  /** Nothing is rendered for null. */
  error: string | null;
  onRetry: () => void;
}

export function ExportErrorNotice({
  error,
  onRetry,
}: ExportErrorNoticeProps): React.JSX.Element | null {
  if (error === null) {
    return null;
  }
  return (
    <Notice
      tone="fail"
      icon={TriangleAlert}
      message={error}
      action={{label: 'Retry export', onPress: onRetry}}
      isAnnounced
    />
  );
}
