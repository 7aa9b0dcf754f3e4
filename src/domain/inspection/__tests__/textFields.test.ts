import fc from 'fast-check';
import {parseNotes, parseTitle} from '../textFields';

const FAMILY_EMOJI = '\u{1F468}\u200d\u{1F469}\u200d\u{1F467}';

describe('parseTitle', () => {
  it.each([
    ['surrounding whitespace', '  iPhone 13\u00a0', 'iPhone 13'],
    ['a pasted line break', 'iPhone\r\n13', 'iPhone 13'],
    ['a NUL character', 'iPhone 13\0', 'iPhone 13'],
    ['a decomposed accent', 'Cafe\u0301', 'Caf\u00e9'],
  ])('normalises %s', (_name, input, title) => {
    expect(parseTitle(input)).toEqual({status: 'valid', title});
  });

  it.each(['中古スマホ', 'هاتف مستعمل', "<b>'); DROP TABLE--", '../a'])(
    'keeps %s unchanged',
    title => {
      expect(parseTitle(title)).toEqual({status: 'valid', title});
    },
  );

  it.each(['', '   ', '\u200b', '\n'])('refuses %j as empty', input => {
    expect(parseTitle(input)).toMatchObject({reason: 'empty'});
  });

  it.each(['a', FAMILY_EMOJI])('accepts 60 of %s', character => {
    expect(parseTitle(character.repeat(60)).status).toBe('valid');
  });

  it.each(['a', FAMILY_EMOJI])('refuses 61 of %s', character => {
    expect(parseTitle(character.repeat(61))).toMatchObject({reason: 'tooLong'});
  });

  it('refuses one character with thousands of combining marks', () => {
    expect(parseTitle(`a${'\u0301'.repeat(5000)}`)).toMatchObject({
      reason: 'tooLong',
    });
  });

  it('returns a title that parses to itself', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), input => {
        const result = parseTitle(input);
        fc.pre(result.status === 'valid');
        expect(parseTitle(result.title)).toEqual(result);
      }),
      {seed: 1},
    );
  });
});

describe('parseNotes', () => {
  it('keeps line breaks', () => {
    expect(parseNotes('Scratch\r\n\r\nNo box')).toEqual({
      status: 'valid',
      notes: 'Scratch\n\nNo box',
    });
  });

  it('accepts empty notes', () => {
    expect(parseNotes('')).toEqual({status: 'valid', notes: ''});
  });

  it('accepts 5,000 characters', () => {
    expect(parseNotes('a'.repeat(5000)).status).toBe('valid');
  });

  it('refuses 5,001 characters and names the limit', () => {
    expect(parseNotes('a'.repeat(5001))).toMatchObject({
      reason: 'tooLong',
      message: 'Shorten the notes to 5,000 characters.',
    });
  });
});
