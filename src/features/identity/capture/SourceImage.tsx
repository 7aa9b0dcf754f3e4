import ImageIcon from 'lucide-react-native/icons/image';
import React, {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {radius, spacing} from '../../../config/designTokens';
import {AppText} from '../../../shared/components/AppText';
import {ListRow} from '../../../shared/components/ListRow';
import {useStoredImage} from '../../../shared/hooks/useStoredImage';

/** A row that expands to the image that the values beside it were read from. */
export function SourceImage({
  imagePath,
}: {
  imagePath: string;
}): React.JSX.Element {
  const {uri, markUnreadable} = useStoredImage(imagePath);
  const [isExpanded, setIsExpanded] = useState(false);

  if (uri === null) {
    return (
      <ListRow
        icon={ImageIcon}
        tone="neutral"
        title="Your image"
        caption="No longer on this phone"
      />
    );
  }
  const actionLabel = isExpanded ? 'Hide' : 'Show';
  return (
    <>
      <ListRow
        icon={ImageIcon}
        title="Your image"
        caption="Check the values against it"
        trailing={
          <AppText variant="bodyStrong" color="accent">
            {actionLabel}
          </AppText>
        }
        trailingLabel={actionLabel}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && uri && (
        <Image
          accessible
          role="img"
          aria-label="The image that was read"
          source={{uri}}
          resizeMode="contain"
          onError={markUnreadable}
          style={styles.image}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: 3 / 4,
    marginBottom: spacing.md,
    borderRadius: radius.field,
  },
});
