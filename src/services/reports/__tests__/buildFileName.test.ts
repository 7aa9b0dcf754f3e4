import fc from 'fast-check';
import {HOSTILE_TITLE} from '../../../../test/builders/buildWorstCaseRecord';
import {buildFileName} from '../buildFileName';

describe('buildFileName', () => {
  it.each([
    ['iPhone 15, station meet', 'OnceOver report - iPhone 15 station meet.pdf'],
    ['Téléphone 日本語 फ़ोन', 'OnceOver report - Téléphone 日本語 फ़ोन.pdf'],
    [
      HOSTILE_TITLE,
      'OnceOver report - script alert 1 script DROP TABLE --.pdf',
    ],
    ['😀❤️', 'OnceOver report.pdf'],
  ])('names %j as %j', (title, expectedName) => {
    expect(buildFileName(title)).toBe(expectedName);
  });

  it('has no path or URL syntax and fits 255 bytes, for any title', () => {
    fc.assert(
      fc.property(
        fc.string({unit: 'binary', maxLength: 200, size: 'max'}),
        title => {
          const name = buildFileName(title);
          expect(name).toMatch(/^[^/\\:*?"<>|#%.]+\.pdf$/);
          expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        },
      ),
      {seed: 1, examples: [['𠀀'.repeat(60)]]},
    );
  });
});
