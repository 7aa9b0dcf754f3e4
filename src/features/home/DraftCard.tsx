import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import React from 'react';
import {getCheck, isIdentityKind} from '../../domain/inspection/checks';
import {
  getResumeCheckKey,
  getSectionChecks,
  getStepNumber,
} from '../../domain/inspection/progress';
import type {CheckKey} from '../../domain/inspection/types';
import {Entrance} from '../../shared/components/Entrance';
import {ListRow} from '../../shared/components/ListRow';
import {RowGroup} from '../../shared/components/RowGroup';
import {useActiveInspection} from '../../shared/providers/ActiveInspectionProvider';
import {useTheme} from '../../shared/providers/ThemeProvider';

export function DraftCard(): React.JSX.Element | null {
  const {colors} = useTheme();
  const {draft, resumeDraft} = useActiveInspection();
  const navigation = useNavigation();
  if (!draft) {
    return null;
  }
  const resumeKey = getResumeCheckKey(draft);

  function resumeInspection(): void {
    // Home still receives taps while Setup slides in.
    if (!navigation.isFocused()) {
      return;
    }
    resumeDraft();
    navigation.navigate('Inspection', {initialPage: resumeKey ?? 'verdict'});
  }

  return (
    <Entrance index={1}>
      <RowGroup style={{borderColor: colors.accent}}>
        <ListRow
          icon={Play}
          title={`Continue “${draft.inspection.title}”`}
          caption={
            resumeKey
              ? describeNextCheck(resumeKey)
              : 'The verdict is ready · not saved yet'
          }
          onPress={resumeInspection}
        />
      </RowGroup>
    </Entrance>
  );
}

function describeNextCheck(key: CheckKey): string {
  const noun = isIdentityKind(key) ? 'check' : 'test';
  return `Next: ${getCheck(key).title} · ${noun} ${getStepNumber(key)} of ${getSectionChecks(key).length}`;
}
