import FileCheck from 'lucide-react-native/icons/file-check';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../config/designTokens';
import {AppText} from '../../shared/components/AppText';
import {Entrance} from '../../shared/components/Entrance';
import {ListRow} from '../../shared/components/ListRow';
import {Logo} from '../../shared/components/Logo';
import {RowGroup} from '../../shared/components/RowGroup';

interface PremiumBenefitsProps {
  hasLogo: boolean;
  isCompact: boolean;
}

export function PremiumBenefits({
  hasLogo,
  isCompact,
}: PremiumBenefitsProps): React.JSX.Element {
  return (
    <>
      <View style={styles.hero}>
        {hasLogo && <Logo size={68} />}
        <AppText role="heading" variant="title" isCentered>
          Keep every report
        </AppText>
        {!isCompact && (
          <AppText color="secondaryText" isCentered>
            Every test stays free. Premium adds:
          </AppText>
        )}
      </View>
      <Entrance>
        <RowGroup>
          <ListRow
            icon={InfinityIcon}
            title="Unlimited saved reports"
            caption={
              isCompact ? undefined : 'Keep one for each phone you look at'
            }
          />
          <ListRow
            icon={FileCheck}
            title="PDFs without a watermark"
            caption={
              isCompact ? undefined : 'For buyers, insurers and trade-ins'
            }
          />
        </RowGroup>
      </Entrance>
    </>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: spacing.sm},
});
