import {useEffect, useState} from 'react';
import {useInspectionStore} from '../providers/StorageProvider';

interface StoredImage {
  /** Undefined while loading; null when the file is missing or unreadable. */
  uri: string | null | undefined;
  /** For the `onError` of the `Image` that displays `uri`. */
  markUnreadable: () => void;
}

/** Resolves the `relativePath` of an inspection's image to a displayable URI. */
export function useStoredImage(relativePath: string): StoredImage {
  const {getImageUri} = useInspectionStore();
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    getImageUri(relativePath).then(setUri, () => setUri(null));
  }, [getImageUri, relativePath]);
  return {uri, markUnreadable: () => setUri(null)};
}
