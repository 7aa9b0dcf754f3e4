import {createInspectionRecord} from './createInspectionRecord';

/** An inspection without answers, for work that is done ahead of the real one and never shown. */
export const BLANK_RECORD = createInspectionRecord(
  {
    title: '',
    askingPrice: 1,
    currencyCode: 'USD',
    mode: 'buying',
    target: 'anotherPhone',
    phoneFamily: 'iphone',
    isQuick: true,
  },
  'blank',
  '2000-01-01T00:00:00.000Z',
);
