import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import React from 'react';
import type {ComponentProps} from 'react';
import {Notice} from './Notice';

export const STORE_NOTICES = {
  cancelled: {
    tone: 'neutral',
    icon: Info,
    title: 'Cancelled',
    message: 'You have not been charged.',
  },
  pending: {
    tone: 'accent',
    icon: Clock,
    title: 'Waiting for approval',
    message:
      'Premium starts by itself once the store confirms the payment. If it is declined, close this page and try again.',
  },
  refused: {
    tone: 'fail',
    icon: TriangleAlert,
    title: 'The purchase did not go through',
    message: 'Check the payment method in your store account, then try again.',
  },
  unavailable: {
    tone: 'fail',
    icon: TriangleAlert,
    title: 'The store is not available',
    message: 'Check that this phone is signed in to a store account.',
  },
  offline: {
    tone: 'warn',
    icon: WifiOff,
    title: 'No connection',
    message: 'Connect to Wi-Fi or mobile data, then try again.',
  },
  offlinePurchase: {
    tone: 'warn',
    icon: WifiOff,
    title: 'Connect to purchase',
    message: 'Only the store needs a connection. Every test works offline.',
  },
  timeout: {
    tone: 'warn',
    icon: Clock,
    title: 'The store did not answer',
    message: 'Check your connection, then try again.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    title: 'Nothing to restore',
    message: 'The store account on this phone has no active subscription.',
  },
  restored: {
    tone: 'pass',
    icon: CircleCheck,
    title: 'Premium restored',
    message: 'Your subscription is active on this phone.',
  },
} as const satisfies Record<string, ComponentProps<typeof Notice>>;

export type StoreNoticeKey = keyof typeof STORE_NOTICES;

/** The outcome of a purchase or a restore, announced to screen readers. */
export function StoreNotice({
  noticeKey,
}: {
  noticeKey: StoreNoticeKey;
}): React.JSX.Element {
  return <Notice {...STORE_NOTICES[noticeKey]} isAnnounced />;
}
