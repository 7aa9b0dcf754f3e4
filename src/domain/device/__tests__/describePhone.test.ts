import {
  createDeviceSummary,
  getMarketedStorageGb,
  getPhoneFamily,
} from '../describePhone';

function buildAndroidPhone(manufacturer, model = 'X1') {
  return {
    platform: 'android',
    manufacturer,
    model,
    modelId: 'x1',
    systemVersion: '15',
    diskCapacityBytes: 1e11,
  };
}

describe('getMarketedStorageGb', () => {
  it.each([
    [54.7e9, 64],
    [63.9e9, 64],
    [110e9, 128],
    [255.8e9, 256],
    [1000e9, 1024],
  ])('rounds %d bytes up to %d GB', (bytes, expectedGb) => {
    expect(getMarketedStorageGb(bytes)).toBe(expectedGb);
  });

  it('returns null when the capacity is unknown', () => {
    expect(getMarketedStorageGb(-1)).toBeNull();
  });
});

describe('getPhoneFamily', () => {
  it.each([
    ['samsung', 'samsung'],
    ['Google', 'pixel'],
    ['Xiaomi', 'otherAndroid'],
  ])('classifies a phone by %s as %s', (manufacturer, expectedFamily) => {
    expect(getPhoneFamily(buildAndroidPhone(manufacturer))).toBe(
      expectedFamily,
    );
  });

  it('does not classify an Android clone that claims to be by Apple as an iPhone', () => {
    expect(getPhoneFamily(buildAndroidPhone('Apple', 'iPhone 15 Pro'))).toBe(
      'otherAndroid',
    );
  });
});

describe('createDeviceSummary', () => {
  it.each([
    ['samsung', 'SM-S911B', 'Samsung SM-S911B'],
    ['Google', 'Pixel 8', 'Pixel 8'],
    ['Nokia', 'Nokia G22', 'Nokia G22'],
  ])('names %s %s as %s', (manufacturer, model, expectedName) => {
    expect(
      createDeviceSummary(buildAndroidPhone(manufacturer, model)).model,
    ).toBe(expectedName);
  });
});
