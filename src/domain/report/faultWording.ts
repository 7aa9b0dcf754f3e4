import type {
  CheckKey,
  ChecklistKey,
  ComponentKey,
  InspectionMode,
} from '../inspection/types';

/** Each clause completes "I found that ..." and describes a `fail` result. */
export const FAULT_CLAUSES: Record<
  CheckKey | ComponentKey | ChecklistKey,
  string
> = {
  imei: 'the IMEI does not match',
  activationLock: 'this phone is still tied to someone else’s account',
  findMy: 'Find My is still switched on',
  carrierLock: 'the phone is locked to one carrier',
  parts: 'a part has been replaced',
  battery: 'the battery shows a warning',
  deadPixels: 'the display has dead pixels or marks',
  multitouch: 'part of the screen ignores touch',
  frontCamera: 'the front camera is faulty',
  wideCamera: 'the wide camera is faulty',
  ultrawideCamera: 'the ultrawide camera is faulty',
  telephotoCamera: 'the telephoto camera is faulty',
  flashlight: 'the flashlight is faulty',
  motionSensors: 'a motion sensor is faulty',
  magnetometer: 'the compass is faulty',
  gps: 'the GPS is faulty',
  buttons: 'a button does not respond',
  haptics: 'the vibration is faulty',
  biometrics: 'face or fingerprint unlock does not work',
  audio: 'the speaker or microphone is faulty',
  connectivity: 'a wireless connection is faulty',
  accelerometer: 'the accelerometer is faulty',
  gyroscope: 'the gyroscope is faulty',
  microphone: 'the microphone is faulty',
  speaker: 'the speaker is faulty',
  wifi: 'Wi-Fi does not work',
  bluetooth: 'Bluetooth does not work',
  cellular: 'the mobile connection does not work',
  listingMatch: 'this is not the phone that was advertised',
  deviceManagement: 'a company or lender controls this phone',
  imeiBlacklist: 'the IMEI is blacklisted',
  voiceCall: 'phone calls do not work properly',
  wiredCharging: 'the phone does not charge by cable',
  physicalCondition: 'the phone is physically damaged',
  proofOfPurchase: 'there is no proof of purchase',
  eraseAndActivate: 'the phone was not erased and activated',
};

/** Each subject completes "... could not be confirmed". */
export const CHECK_SUBJECTS: Record<CheckKey, string> = {
  imei: 'the IMEI match',
  activationLock: 'Activation Lock',
  findMy: 'Find My',
  carrierLock: 'the carrier lock',
  parts: 'the repair history',
  battery: 'the battery health',
  deadPixels: 'the display',
  multitouch: 'the touchscreen',
  frontCamera: 'the front camera',
  wideCamera: 'the wide camera',
  ultrawideCamera: 'the ultrawide camera',
  telephotoCamera: 'the telephoto camera',
  flashlight: 'the flashlight',
  motionSensors: 'motion sensing',
  magnetometer: 'the compass',
  gps: 'the GPS',
  buttons: 'the button response',
  haptics: 'the vibration',
  biometrics: 'face or fingerprint unlock',
  audio: 'the sound',
  connectivity: 'the wireless connection',
};

export const COMPONENT_SUBJECTS: Record<ComponentKey, string> = {
  accelerometer: 'the accelerometer',
  gyroscope: 'the gyroscope',
  microphone: 'the microphone',
  speaker: 'the speaker',
  wifi: 'Wi-Fi',
  bluetooth: 'Bluetooth',
  cellular: 'the mobile connection',
};

/** Short captions for a `fail` result that has no `detail` of its own. */
export const FAULT_CAPTIONS: Partial<Record<CheckKey, string>> = {
  imei: 'The numbers differ',
  activationLock: 'Not signed out',
  findMy: 'Still switched on',
  carrierLock: 'Locked to one carrier',
  deadPixels: 'Dead pixels or marks',
  multitouch: 'Does not respond everywhere',
};

/** What a critical finding means. Each text names its subject, because any may follow another. */
export const CONSEQUENCES: Partial<
  Record<CheckKey | ChecklistKey, Record<InspectionMode, string>>
> = {
  imei: {
    buying:
      'The box, tray or listing belongs to a different phone, or the main board was swapped. You cannot know what you are paying for.',
    own: 'A buyer will suspect a swapped board or the wrong box. Find the matching paperwork, or explain the difference in your listing.',
  },
  activationLock: {
    buying:
      'The account holder can lock or erase the phone after you pay, and no shop can remove the lock.',
    own: 'A buyer cannot set up a phone that is tied to another account. Ask the account holder to remove it, or take your proof of purchase to the maker.',
  },
  findMy: {
    buying:
      'While Find My is on, the account holder can track, lock or erase this phone at any time.',
    own: 'Buyers and trade-in services refuse a phone with Find My on. Recover the account password so that you can turn it off.',
  },
  carrierLock: {
    buying:
      'The phone may not accept your SIM, and a carrier lock often means that it is not paid off. Only the carrier can unlock it.',
    own: 'Ask your carrier to unlock the phone, or name the carrier in your listing.',
  },
  deadPixels: {
    buying:
      'A display fault can spread, and a new display is one of the most expensive repairs.',
    own: 'Get a quote for a new display, or show the fault in your listing.',
  },
  multitouch: {
    buying:
      'A screen that misses touches has to be replaced, and it can point to a drop or liquid damage.',
    own: 'Have the touchscreen repaired, or say in your listing where it does not respond.',
  },
  biometrics: {
    buying:
      'The unlock sensor is often paired with the main board, so it is costly and sometimes impossible to repair.',
    own: 'Ask the maker about repairing the unlock sensor, or say in your listing that it does not work.',
  },
  listingMatch: {
    buying:
      'The phone may be a cheaper model or a fake. If this part of the listing is untrue, you cannot rely on the rest.',
    own: 'Correct the model and storage in your listing before you meet a buyer.',
  },
  deviceManagement: {
    buying:
      'The company or lender can lock or erase the phone remotely, and that control comes back after every reset.',
    own: 'Ask the company or lender to release the phone first. A reset does not remove their control.',
  },
  imeiBlacklist: {
    buying:
      'The phone was reported lost, stolen or unpaid. Networks can refuse it, and you may have to give it back.',
    own: 'Ask your carrier why the IMEI is listed and have the entry removed before you sell.',
  },
  eraseAndActivate: {
    buying:
      'Only an erase and a fresh activation prove that the phone is free of its owner. Without that, it may be locked the day you reset it.',
    own: 'Erase the phone and check that setup no longer asks for your account. A careful buyer will not pay before that.',
  },
};
