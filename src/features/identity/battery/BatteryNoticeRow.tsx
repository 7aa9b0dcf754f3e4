import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, {useState} from 'react';
import type {BatteryNotice} from '../../../domain/inspection/types';
import {AppText} from '../../../shared/components/AppText';
import {BottomSheet} from '../../../shared/components/BottomSheet';
import {ListRow} from '../../../shared/components/ListRow';
import {OptionCard} from '../../../shared/components/OptionCard';
import {EditIcon} from '../EditIcon';

const CHOICES: {label: string; example: string; notices: BatteryNotice[]}[] = [
  {label: 'None shown', example: 'No message, or “Normal”', notices: []},
  {
    label: 'Service or degraded',
    example: '“Service”, “significantly degraded” or an unexpected shutdown',
    notices: ['service'],
  },
  {
    label: 'Unknown part',
    example: '“Unable to verify” or “Unknown Part”',
    notices: ['unknownPart'],
  },
  {
    label: 'Service and unknown part',
    example: 'Both kinds of message',
    notices: ['service', 'unknownPart'],
  },
];

interface BatteryNoticeRowProps {
  /** In the order `service`, `unknownPart`. */
  notices: BatteryNotice[];
  onChange: (notices: BatteryNotice[]) => void;
}

export function BatteryNoticeRow({
  notices,
  onChange,
}: BatteryNoticeRowProps): React.JSX.Element {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedChoice = CHOICES.find(
    choice => choice.notices.join() === notices.join(),
  );
  return (
    <>
      <ListRow
        icon={notices.length > 0 ? TriangleAlert : Info}
        tone={notices.length > 0 ? 'warn' : 'neutral'}
        title="Battery warning"
        caption={selectedChoice?.label}
        trailing={<EditIcon />}
        trailingLabel="Edit"
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title="Is there a battery warning?"
        onClose={() => setIsSheetOpen(false)}>
        {CHOICES.map(choice => (
          <OptionCard
            key={choice.label}
            label={choice.label}
            isSelected={choice === selectedChoice}
            onSelect={() => {
              onChange(choice.notices);
              setIsSheetOpen(false);
            }}>
            <AppText variant="bodyStrong">{choice.label}</AppText>
            <AppText variant="caption" color="secondaryText">
              {choice.example}
            </AppText>
          </OptionCard>
        ))}
      </BottomSheet>
    </>
  );
}
