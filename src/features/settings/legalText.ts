import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gift from 'lucide-react-native/icons/gift';
import Handshake from 'lucide-react-native/icons/handshake';
import Scale from 'lucide-react-native/icons/scale';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {ENTITLEMENT_VALIDITY_DAYS} from '../../config/subscription';

interface LegalDocument {
  headline: string;
  introduction: string;
  sections: {icon: LucideIcon; title: string; body: string}[];
}

export const LEGAL_TITLES = {
  privacy: 'Privacy',
  terms: 'Terms of use',
  licences: 'Licences',
};

const PRIVACY: LegalDocument = {
  headline: 'Your reports stay on this phone',
  introduction:
    'OnceOver has no account, no server, no adverts and no tracking. We never receive your inspections.',
  sections: [
    {
      icon: Smartphone,
      title: 'What is stored',
      body: 'Each inspection’s title, price, notes, IMEI, phone model, answers and readings, its battery and parts images, and its PDF. An image keeps whatever it shows, such as a serial or SIM number. A Quick Check is not kept unless you save it.',
    },
    {
      icon: EyeOff,
      title: 'What is never stored',
      body: 'Your location, sound recordings, the names of Bluetooth devices and camera test photos. The app deletes its copy of an IMEI picture once it is read. Face and fingerprint data never reach the app.',
    },
    {
      icon: Share,
      title: 'What you share',
      body: 'A report leaves the phone only when you share it. Its PDF includes the IMEI and your notes, but not your images.',
    },
    {
      icon: CreditCard,
      title: 'Purchases',
      body: 'Apple or Google takes the payment under its own privacy policy. The app asks the store whether you subscribe, and keeps the answer in the phone’s secure storage. It never sees your name or card.',
    },
    {
      icon: ScanText,
      title: 'Text recognition',
      body: 'Google’s ML Kit reads images on the phone, and does not send them or their text anywhere. It may send diagnostics to Google: the phone model, system and app version, timings, errors and an identifier for this installation. On Android the app has no internet permission.',
    },
    {
      icon: Trash,
      title: 'Deleting your data',
      body: 'Delete one report from its page, or all of them in Settings. The app then remembers only your settings, your subscription and whether the free save was used. Screenshots in your photo library and PDFs that you shared are not deleted.',
    },
  ],
};

const TERMS: LegalDocument = {
  headline: 'Advice, not a guarantee',
  introduction:
    'These terms apply when you use OnceOver, together with those of the store that you got it from.',
  sections: [
    {
      icon: Scale,
      title: 'What a verdict means',
      body: 'It sums up the checks that you ran and the answers that you gave. The app cannot see theft reports, blacklists, unpaid finance or hidden damage. Whether to buy, and at what price, is your decision.',
    },
    {
      icon: Gift,
      title: 'Free and Premium',
      body: 'Every test is free, with one saved report and watermarked PDFs. Premium saves unlimited reports and removes the watermark from their PDFs. Saved reports stay readable when Premium ends.',
    },
    {
      icon: CreditCard,
      title: 'Payment and renewal',
      body: 'The store account signed in on the phone pays the price shown, at purchase or when a free trial ends. The subscription renews each week or year unless you cancel at least 24 hours before the period ends.',
    },
    {
      icon: Ban,
      title: 'Cancelling and refunds',
      body: 'Cancel in your store account; Premium lasts until the end of the period. Deleting the app does not cancel it. Apple or Google handles refunds.',
    },
    {
      icon: WifiOff,
      title: 'Premium offline',
      body: `Premium works for up to ${ENTITLEMENT_VALIDITY_DAYS} days without a connection. After that it resumes when the store confirms your subscription.`,
    },
    {
      icon: Handshake,
      title: 'Responsibility',
      body: 'Inspect a phone only with its owner’s consent. As far as the law allows, the app comes without a warranty, and we are not liable for a purchase or a sale. Your rights as a consumer are not affected.',
    },
  ],
};

export const LEGAL_DOCUMENTS = {privacy: PRIVACY, terms: TERMS};
