import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../config/designTokens';
import type {ThemeColors} from '../../../config/designTokens';
import type {ImeiComparison} from '../../../domain/identity';
import {formatImei} from '../../../domain/imei';
import {AppText} from '../../../shared/components/AppText';
import {Button} from '../../../shared/components/Button';
import {Card} from '../../../shared/components/Card';
import {CheckScaffold} from '../../../shared/components/CheckScaffold';
import {DeferredContent} from '../../../shared/components/DeferredContent';
import {Heading} from '../../../shared/components/Heading';
import {InstructionList} from '../../../shared/components/InstructionList';
import {ResultPill} from '../../../shared/components/ResultPill';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import type {CheckFlow} from '../../../shared/hooks/useCheckFlow';
import {useThemedStyles} from '../../../shared/theme/useThemedStyles';
import {TextActions} from '../TextActions';

const TITLE = 'The IMEIs don’t match';

const INSTRUCTIONS = [
  'Read the **highlighted digits** again on both.',
  'A dual-SIM phone lists **two IMEIs** in Settings. Either one may match.',
  'If they really differ, the tray or box is from **another phone**.',
];

interface ImeiMismatchPageProps {
  flow: CheckFlow;
  comparison: ImeiComparison;
  onRescan: () => void;
  onEdit: () => void;
  onConfirmMismatch: () => Promise<void>;
}

/** Offers a second look before a mismatch is stored as `fail`. */
export function ImeiMismatchPage({
  flow,
  comparison: {labelImei, settingsImei, differingIndexes},
  onRescan,
  onEdit,
  onConfirmMismatch,
}: ImeiMismatchPageProps): React.JSX.Element {
  useAnnouncement(TITLE);
  return (
    <CheckScaffold
      flow={flow}
      onBack={onEdit}
      footer={
        <>
          <Button label="Scan again" icon={ScanBarcode} onPress={onRescan} />
          <TextActions
            actions={[
              {label: 'Edit numbers', onPress: onEdit},
              {
                label: 'They really differ',
                tone: 'fail',
                onPress: onConfirmMismatch,
              },
            ]}
          />
        </>
      }>
      <Heading
        title={TITLE}
        description="Rule out a misread before this counts against the phone."
      />
      <DeferredContent>
        <Card>
          {/* Two valid Luhn numbers never differ in exactly one digit. */}
          <ResultPill
            result="fail"
            label={`${differingIndexes.length} digits differ`}
          />
          <HighlightedImei
            label="On the tray or box"
            imei={labelImei}
            highlightedIndexes={differingIndexes}
          />
          <HighlightedImei
            label="In Settings"
            imei={settingsImei}
            highlightedIndexes={differingIndexes}
          />
        </Card>
        <InstructionList instructions={INSTRUCTIONS} />
      </DeferredContent>
    </CheckScaffold>
  );
}

interface HighlightedImeiProps {
  label: string;
  imei: string;
  highlightedIndexes: number[];
}

function HighlightedImei({
  label,
  imei,
  highlightedIndexes,
}: HighlightedImeiProps): React.JSX.Element {
  const styles = useThemedStyles(createStyles);
  const positions = highlightedIndexes.map(index => index + 1).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatImei(imei)}. Digits ${positions} differ`}
      style={styles.number}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <View style={styles.digits}>
        {[...imei].map((digit, index) => {
          const isHighlighted = highlightedIndexes.includes(index);
          return (
            <View
              key={index}
              style={[styles.cell, isHighlighted && styles.highlighted]}>
              <AppText
                variant="value"
                color={isHighlighted ? 'fail' : 'text'}
                isCentered>
                {digit}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

function createStyles(colors: ThemeColors) {
  return StyleSheet.create({
    number: {gap: spacing.xs},
    digits: {flexDirection: 'row'},
    cell: {
      flex: 1,
      paddingVertical: spacing.xs,
      borderBottomWidth: 3,
      borderBottomColor: 'transparent',
    },
    highlighted: {
      backgroundColor: colors.failTint,
      borderBottomColor: colors.fail,
    },
  });
}
