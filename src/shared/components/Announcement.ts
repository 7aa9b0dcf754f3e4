import {useAnnouncement} from '../hooks/useAnnouncement';

/** Speaks `message` each time that it mounts, and ahead of its later siblings' announcements. */
export function Announcement({message}: {message: string}): null {
  useAnnouncement(message);
  return null;
}
