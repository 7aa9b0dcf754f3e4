import {useState} from 'react';
import {
  createDeviceSummary,
  getPhoneFamily,
} from '../../domain/device/describePhone';
import type {InspectionSetup} from '../../domain/inspection/createInspectionRecord';
import {parseTitle} from '../../domain/inspection/textFields';
import type {
  DeviceSummary,
  InspectionMode,
  InspectionTarget,
  PhoneFamily,
} from '../../domain/inspection/types';
import {
  describePriceError,
  getCurrencySymbol,
  parsePrice,
} from '../../domain/price';
import {useServices} from '../../shared/providers/ServicesProvider';

const DEFAULT_TITLES: Record<PhoneFamily, string> = {
  iphone: 'iPhone',
  samsung: 'Samsung Galaxy',
  pixel: 'Pixel',
  otherAndroid: 'Android phone',
};

interface SetupFields {
  mode: InspectionMode;
  target: InspectionTarget;
  otherPhoneFamily: PhoneFamily;
  /** Null until the user edits the title, which until then follows the chosen phone. */
  editedTitle: string | null;
  priceText: string;
}

interface SetupForm extends SetupFields {
  thisDevice: DeviceSummary;
  currencySymbol: string;
  titleText: string;
  hasTypedText: boolean;
  titleError: string | null;
  priceError: string | null;
  /** Null while a field is invalid. */
  setup: Omit<InspectionSetup, 'isQuick'> | null;
  updateFields(changes: Partial<SetupFields>): void;
}

export function useSetupForm(): SetupForm {
  const {deviceInfo, locale} = useServices();
  const [thisPhone] = useState(() => deviceInfo.getPhoneIdentity());
  const [fields, setFields] = useState<SetupFields>({
    mode: 'buying',
    target: 'thisPhone',
    otherPhoneFamily: 'iphone',
    editedTitle: null,
    priceText: '',
  });
  const {mode, target, otherPhoneFamily, editedTitle, priceText} = fields;

  const thisDevice = createDeviceSummary(thisPhone);
  const isThisPhone = target === 'thisPhone';
  const languageTag = locale.getLanguageTag();
  const currencyCode = locale.getCurrencyCode();
  const titleText =
    editedTitle ??
    (isThisPhone ? thisDevice.model : DEFAULT_TITLES[otherPhoneFamily]);
  const title = parseTitle(titleText);
  const price = parsePrice(priceText, languageTag);
  const inspectedPhone = isThisPhone
    ? {phoneFamily: getPhoneFamily(thisPhone), device: thisDevice}
    : {phoneFamily: otherPhoneFamily};

  return {
    ...fields,
    thisDevice,
    titleText,
    hasTypedText: Boolean(editedTitle || priceText),
    currencySymbol: getCurrencySymbol(currencyCode, languageTag),
    titleError: title.status === 'invalid' ? title.message : null,
    priceError:
      price.status === 'invalid'
        ? describePriceError(price.reason, languageTag)
        : null,
    setup:
      title.status === 'valid' && price.status === 'valid'
        ? {
            title: title.title,
            askingPrice: price.amount,
            currencyCode,
            mode,
            target,
            ...inspectedPhone,
          }
        : null,
    updateFields: changes => setFields(current => ({...current, ...changes})),
  };
}
