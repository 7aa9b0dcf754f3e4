import React from 'react';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';

export function ExplanationCard({
  paragraphs,
}: {
  paragraphs: readonly string[];
}): React.JSX.Element {
  return (
    <Card>
      <AppText role="heading" variant="label" color="secondaryText">
        What this means
      </AppText>
      {paragraphs.map(paragraph => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
    </Card>
  );
}
