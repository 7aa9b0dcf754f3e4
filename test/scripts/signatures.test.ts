import {
  listJavaSignatures,
  listKotlinSignatures,
  listObjectiveCSignatures,
} from '../../scripts/bundle/signatures.mjs';

describe('Android signatures', () => {
  const generatedSpec = `
    public abstract class NativeTimerSpec extends ReactContextBaseJavaModule {
      public NativeTimerSpec(ReactApplicationContext reactContext) {}
      public abstract void start(double delayMs, @Nullable String label, Promise promise);
    }`;

  it('lists the abstract methods with their Kotlin types', () => {
    expect(listJavaSignatures(generatedSpec)).toEqual([
      'start(Double, String?, Promise)',
    ]);
  });

  it('matches an override with other parameter names and line breaks', () => {
    const source = `override fun start(
      delay: Double, name: String?, result: Promise) {}`;

    expect(listKotlinSignatures(source)).toEqual(
      listJavaSignatures(generatedSpec),
    );
  });

  it('distinguishes an override with another parameter type', () => {
    const source =
      'override fun start(delayMs: Int, label: String?, promise: Promise) {}';

    expect(listKotlinSignatures(source)).not.toEqual(
      listJavaSignatures(generatedSpec),
    );
  });
});

describe('iOS signatures', () => {
  const expectedSignatures = listObjectiveCSignatures(
    '- (void)start:(NSString *)label\n      resolve:(RCTPromiseResolveBlock)resolve;',
  );

  it('matches a definition with other parameter names and line breaks', () => {
    const source =
      '- (void)start:(NSString *)name resolve:(RCTPromiseResolveBlock)done\n{\n}';

    expect(listObjectiveCSignatures(source)).toEqual(expectedSignatures);
  });

  it('distinguishes a definition with another selector', () => {
    const source =
      '- (void)start:(NSString *)label resolver:(RCTPromiseResolveBlock)resolve\n{\n}';

    expect(listObjectiveCSignatures(source)).not.toEqual(expectedSignatures);
  });
});
