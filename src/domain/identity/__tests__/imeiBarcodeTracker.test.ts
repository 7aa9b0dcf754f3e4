import {createImeiBarcodeTracker} from '..';

const IMEI = '490154203237518';
const SECOND_IMEI = '356938035643809';
const EID_CONTAINING_IMEI = `89049032${IMEI}000000001`;

function trackFrames(...frames) {
  const tracker = createImeiBarcodeTracker();
  return frames.map(frame => tracker.appendFrame(frame));
}

describe('createImeiBarcodeTracker', () => {
  it('reports an IMEI once, at its second read', () => {
    expect(trackFrames([IMEI], [IMEI], [IMEI])).toEqual([null, [IMEI], null]);
  });

  it('counts two copies in one frame as one read', () => {
    expect(trackFrames([IMEI, IMEI])).toEqual([null]);
  });

  it('accepts two IMEIs that are read in alternating frames', () => {
    expect(
      trackFrames([IMEI], [SECOND_IMEI], [IMEI], [SECOND_IMEI]).at(-1),
    ).toEqual([IMEI, SECOND_IMEI]);
  });

  it('ignores an EID and a UPC', () => {
    const frame = [EID_CONTAINING_IMEI, '194252697733'];
    expect(trackFrames(frame, frame)).toEqual([null, null]);
  });
});
