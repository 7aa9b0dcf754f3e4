import {MAX_FILE_TITLE_CODE_POINTS} from '../../config/report';

/** Path separators, URL syntax, emoji and direction marks are all outside this set. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}-]+|\ufe0f/gu;

/** Returns a name that is safe on any file system, in a URL and in mail. */
export function buildFileName(title: string): string {
  const words = title.replace(UNSAFE_CHARACTERS, ' ').replace(/ +/g, ' ');
  const shortTitle = Array.from(words.trim())
    .slice(0, MAX_FILE_TITLE_CODE_POINTS)
    .join('')
    .trim();
  return shortTitle
    ? `OnceOver report - ${shortTitle}.pdf`
    : 'OnceOver report.pdf';
}
