import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import {Notice} from './Notice';

interface WriteErrorNoticeProps {
  title: string;
  onRetry: () => void;
}

export function WriteErrorNotice({
  title,
  onRetry,
}: WriteErrorNoticeProps): React.JSX.Element {
  return (
    <Notice
      tone="fail"
      icon={TriangleAlert}
      title={title}
      message="Nothing is lost. If the phone is full, free some space first."
      action={{label: 'Retry saving', onPress: onRetry}}
      isAnnounced
    />
  );
}
