import {gradeAbsentLens, gradeAbsentTorch} from '../gradeAbsentHardware';

const ANDROID = {platform: 'android', model: 'Pixel 8 Pro', modelId: 'husky'};

function buildIphone(modelId) {
  return {platform: 'ios', model: 'iPhone', modelId};
}

describe('gradeAbsentLens', () => {
  it.each([
    ['telephoto', 'iPhone14,2', 'warn'],
    ['telephoto', 'iPhone15,4', 'unsupported'],
    ['ultrawide', 'iPhone15,4', 'warn'],
    ['ultrawide', 'iPhone11,2', 'unsupported'],
    ['telephoto', 'iPhone11,2', 'warn'],
    ['ultrawide', 'iPhone14,6', 'unsupported'],
    ['telephoto', 'iPhone99,1', 'unsupported'],
    ['front', 'iPhone99,1', 'warn'],
    ['wide', 'iPhone99,1', 'warn'],
  ])('grades an absent %s lens on %s as %s', (lens, modelId, expected) => {
    expect(gradeAbsentLens(lens, buildIphone(modelId)).result).toBe(expected);
  });

  it('infers no fault on Android and mentions the Camera app', () => {
    expect(gradeAbsentLens('telephoto', ANDROID)).toEqual({
      result: 'unsupported',
      detail: expect.stringContaining('Camera app'),
    });
  });
});

describe('gradeAbsentTorch', () => {
  it('warns on an iPhone, since every model has one', () => {
    expect(gradeAbsentTorch(buildIphone('iPhone14,6')).result).toBe('warn');
  });

  it('is unsupported on Android', () => {
    expect(gradeAbsentTorch(ANDROID).result).toBe('unsupported');
  });
});
