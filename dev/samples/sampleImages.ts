import {formatImei} from '../../src/domain/imei';
import {
  BOX_LABEL,
  SAMPLE_IMEI,
  SAMPLE_SECOND_IMEI,
  SIM_TRAY,
} from './labelImages';
import {layoutSettingsPage} from './layoutSettingsPage';
import type {SettingsSection} from './layoutSettingsPage';
import type {SampleImage} from './sampleImage';

/** Valid, and different from `SAMPLE_IMEI` in three digits. */
const SAMPLE_OTHER_IMEI = '490154203267119';

const ABOUT_SECTION: SettingsSection = {
  rows: [
    ['Name', 'iPhone'],
    ['iOS Version', '18.2'],
    ['Model Name', 'iPhone 13 Pro'],
    ['Model Number', 'MLVD3B/A'],
    ['Serial Number', 'F4GH7KLMN9'],
  ],
};

const STORAGE_SECTION: SettingsSection = {
  rows: [
    ['Photos', '412'],
    ['Applications', '38'],
    ['Capacity', '256 GB'],
  ],
};

function layoutSimPage(imeis: string[]): Omit<SampleImage, 'title'> {
  return layoutSettingsPage('About', [
    {rows: [['Carrier Lock', 'No SIM restrictions']]},
    {
      heading: 'PHYSICAL SIM',
      rows: [
        ['Network', 'Unknown'],
        ['IMEI', formatImei(imeis[0])],
        ['ICCID', '8944110068256270054'],
        ['MEID', imeis[0].slice(0, -1)],
      ],
    },
    ...imeis.slice(1).map((imei): SettingsSection => ({
      heading: 'AVAILABLE SIM',
      rows: [['IMEI2', formatImei(imei)]],
    })),
  ]);
}

function layoutBatteryPage(
  capacity: string,
  cycleCount: string,
  noticeSections: SettingsSection[] = [],
): Omit<SampleImage, 'title'> {
  return layoutSettingsPage('Battery Health', [
    ...noticeSections,
    {
      rows: [['Maximum Capacity', capacity]],
      footer: [
        'The battery is designed to keep 80% of its',
        'original capacity at 1000 charge cycles.',
      ],
    },
    {
      rows: [
        ['Cycle Count', cycleCount],
        ['Manufacture Date', 'March 2023'],
        ['First Use', 'June 2023'],
      ],
    },
  ]);
}

export const SAMPLE_IMAGES = {
  aboutPage: {
    title: 'About, two IMEIs',
    ...layoutSimPage([SAMPLE_IMEI, SAMPLE_SECOND_IMEI]),
  },
  otherAboutPage: {
    title: 'About, another IMEI',
    ...layoutSimPage([SAMPLE_OTHER_IMEI]),
  },
  healthyBattery: {title: 'Battery 91%', ...layoutBatteryPage('91%', '214')},
  wornBattery: {title: 'Battery 76%', ...layoutBatteryPage('76%', '912')},
  unknownBattery: {
    title: 'Unknown battery',
    ...layoutBatteryPage('—', '—', [
      {
        rows: [['Important Battery Message']],
        footer: [
          'Unable to verify this iPhone has a genuine',
          'Apple battery. Health information not available.',
        ],
      },
    ]),
  },
  unknownParts: {
    title: 'Unknown display',
    ...layoutSettingsPage('About', [
      ABOUT_SECTION,
      {
        heading: 'PARTS AND SERVICE HISTORY',
        rows: [
          ['Battery', 'Genuine Apple Part'],
          ['Display', 'Unknown Part'],
        ],
      },
      STORAGE_SECTION,
    ]),
  },
  noRepairs: {
    title: 'No repairs',
    ...layoutSettingsPage('About', [
      ABOUT_SECTION,
      {rows: [['Coverage Expired']]},
      STORAGE_SECTION,
    ]),
  },
  /** The fake camera's default, because it cannot know which check takes the photo. */
  combinedPage: {
    title: 'Every value on one page',
    ...layoutSettingsPage('Settings', [
      {
        heading: 'PARTS AND SERVICE HISTORY',
        rows: [['Display', 'Genuine Apple Part']],
      },
      {
        rows: [
          ['Maximum Capacity', '91%'],
          ['Cycle Count', '214'],
        ],
      },
      {
        rows: [
          ['IMEI', formatImei(SAMPLE_IMEI)],
          ['IMEI2', formatImei(SAMPLE_SECOND_IMEI)],
        ],
      },
    ]),
  },
  boxLabel: BOX_LABEL,
  simTray: SIM_TRAY,
  blank: {...BOX_LABEL, title: 'Blank', shapes: [], lines: [], barcodes: []},
} satisfies Record<string, SampleImage>;
