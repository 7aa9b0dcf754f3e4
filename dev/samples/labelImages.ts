import {createSampleLine} from './sampleImage';
import type {SampleImage} from './sampleImage';

export const SAMPLE_IMEI = '490154203237518';
export const SAMPLE_SECOND_IMEI = '356938035643809';
const SAMPLE_EID = '89049032004008882600012345678901';

const SCENE = {widthPx: 1280, heightPx: 840, background: '#141A24'};
const INK = {color: '#11141A', isBold: true};

const BOX_CODES = [
  {label: 'EID', value: SAMPLE_EID},
  {label: 'IMEI/MEID', value: SAMPLE_IMEI},
  {label: 'IMEI2', value: SAMPLE_SECOND_IMEI},
];

export const BOX_LABEL: SampleImage = {
  ...SCENE,
  title: 'Box label',
  shapes: [
    {
      frame: {left: 270, top: 220, width: 740, height: 400},
      color: '#EEF0F4',
      radiusPx: 20,
    },
  ],
  lines: BOX_CODES.map(({label, value}, index) =>
    createSampleLine(`${label} ${value}`, 305, 246 + index * 120, 29, INK),
  ),
  barcodes: BOX_CODES.map(({value}, index) => ({
    value,
    frame: {left: 305, top: 290 + index * 120, width: 670, height: 56},
  })),
};

export const SIM_TRAY: SampleImage = {
  ...SCENE,
  title: 'SIM tray',
  shapes: [
    {
      frame: {left: 290, top: 250, width: 670, height: 340},
      color: '#C9CDD4',
      radiusPx: 26,
    },
    {
      frame: {left: 940, top: 220, width: 56, height: 400},
      color: '#9BA2AE',
      radiusPx: 28,
    },
    {
      frame: {left: 370, top: 286, width: 490, height: 180},
      color: SCENE.background,
      radiusPx: 16,
    },
  ],
  lines: [
    createSampleLine(`IMEI ${SAMPLE_IMEI}`, 615, 506, 44, {
      ...INK,
      align: 'center',
    }),
  ],
  barcodes: [],
};
