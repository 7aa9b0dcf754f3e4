import React, {Fragment} from 'react';
import type {CheckKey} from '../../../domain/inspection/types';
import type {ReportModel} from '../../../domain/report';
import {Card} from '../../../shared/components/Card';
import {RowGroup} from '../../../shared/components/RowGroup';
import {SectionLabel} from '../../../shared/components/SectionLabel';
import {SpeakerChart} from '../../../shared/components/SpeakerChart';
import {CheckRow} from './CheckRow';

const SECTIONS = [
  {section: 'identity', label: 'Identity'},
  {section: 'hardware', label: 'Hardware tests'},
] as const;

interface CheckBreakdownProps {
  model: ReportModel;
  /** Omit for a read-only breakdown. */
  onOpenCheck?: (key: CheckKey) => void;
}

export function CheckBreakdown({
  model,
  onOpenCheck,
}: CheckBreakdownProps): React.JSX.Element {
  return (
    <>
      {SECTIONS.map(({section, label}) => (
        <Fragment key={section}>
          <SectionLabel>{label}</SectionLabel>
          <RowGroup>
            {model.checks
              .filter(check => check.section === section)
              .map(check => (
                <CheckRow
                  key={check.key}
                  check={check}
                  onPress={onOpenCheck && (() => onOpenCheck(check.key))}
                />
              ))}
          </RowGroup>
        </Fragment>
      ))}
      {model.speakerBandLevelsDb && (
        <>
          <SectionLabel>Speaker response</SectionLabel>
          <Card>
            <SpeakerChart bandLevelsDb={model.speakerBandLevelsDb} />
          </Card>
        </>
      )}
    </>
  );
}
