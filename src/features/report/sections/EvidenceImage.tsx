import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import React, {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {radius, spacing} from '../../../config/designTokens';
import type {ThemeColors} from '../../../config/designTokens';
import type {ReportImage} from '../../../domain/report';
import {AppText} from '../../../shared/components/AppText';
import {BottomSheet} from '../../../shared/components/BottomSheet';
import {Card} from '../../../shared/components/Card';
import {ListRow} from '../../../shared/components/ListRow';
import {Pill} from '../../../shared/components/Pill';
import {RowGroup} from '../../../shared/components/RowGroup';
import {SpringPressable} from '../../../shared/components/SpringPressable';
import {useStoredImage} from '../../../shared/hooks/useStoredImage';
import {useThemedStyles} from '../../../shared/theme/useThemedStyles';

/** The top of a stored Settings page, which opens whole in a sheet. */
export function EvidenceImage({
  image,
}: {
  image: ReportImage;
}): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const {uri, markUnreadable} = useStoredImage(image.path);
  const [isEnlarged, setIsEnlarged] = useState(false);

  if (!uri) {
    const isLoading = uri === undefined;
    return (
      <RowGroup>
        <ListRow
          icon={isLoading ? ImageIcon : ImageOff}
          tone="neutral"
          title={image.title}
          caption={
            isLoading ? 'Loading' : 'This image is no longer on the phone'
          }
        />
      </RowGroup>
    );
  }
  return (
    <>
      <SpringPressable
        role="button"
        aria-label={`Enlarge the ${image.title}`}
        onPress={() => setIsEnlarged(true)}>
        <Card style={styles.card}>
          <View style={styles.thumbnail}>
            <Image
              aria-hidden
              source={{uri}}
              resizeMethod="resize"
              onError={markUnreadable}
              style={styles.image}
            />
          </View>
          <View style={styles.caption}>
            <AppText variant="bodyStrong" style={styles.title}>
              {image.title}
            </AppText>
            <Pill tone="accent" icon={ZoomIn} label="Enlarge" />
          </View>
        </Card>
      </SpringPressable>
      <BottomSheet
        isVisible={isEnlarged}
        title={image.title}
        onClose={() => setIsEnlarged(false)}>
        <Image
          accessible
          aria-label={image.title}
          source={{uri}}
          resizeMode="contain"
          style={styles.image}
        />
      </BottomSheet>
    </>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    card: {gap: spacing.sm, padding: spacing.md},
    thumbnail: {
      height: 200,
      overflow: 'hidden',
      borderRadius: radius.field,
      backgroundColor: colors.neutralTint,
    },
    caption: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
    },
    title: {flexShrink: 1},
    image: {width: '100%', aspectRatio: 0.56},
  });
}
