import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import Svg, {Circle, Ellipse, G, Rect} from 'react-native-svg';
import {chartColors} from '../../config/designTokens';
import {Card} from '../../shared/components/Card';
import {StatusView} from '../../shared/components/StatusView';
import {useFreeSave} from '../../shared/providers/StorageProvider';
import {useSubscription} from '../../shared/providers/SubscriptionProvider';
import {useTheme} from '../../shared/providers/ThemeProvider';

interface SavedListStatusProps {
  status: 'loading' | 'failed' | 'empty' | 'noMatch';
  onRetry: () => void;
}

/** What the saved list shows in place of rows. */
export function SavedListStatus({
  status,
  onRetry,
}: SavedListStatusProps): React.JSX.Element {
  const {isFreeSaveUsed} = useFreeSave();
  const {isPremium} = useSubscription();
  const freeSaveNote =
    isFreeSaveUsed || isPremium ? '' : '\nYour first one is free.';
  return (
    <Card>
      {status === 'loading' && (
        <StatusView isLoading title="Loading your reports" />
      )}
      {status === 'failed' && (
        <StatusView
          icon={TriangleAlert}
          tone="fail"
          title="Your reports could not be loaded"
          message="They are still on this phone."
          action={{label: 'Retry', onPress: onRetry}}
        />
      )}
      {status === 'noMatch' && (
        <StatusView
          icon={SearchX}
          tone="neutral"
          title="No title matches"
          message="Try fewer or shorter words."
        />
      )}
      {status === 'empty' && (
        <StatusView
          illustration={<EmptyReportIllustration />}
          title="No inspections yet"
          message={`Reports you save appear here.${freeSaveNote}`}
        />
      )}
    </Card>
  );
}

const ILLUSTRATION_ROWS = [
  {color: chartColors.pass, width: 28},
  {color: chartColors.warn, width: 22},
  {color: chartColors.fail, width: 17},
];

function EmptyReportIllustration(): React.JSX.Element {
  const {colors} = useTheme();
  return (
    <Svg width={140} height={96} aria-hidden>
      <Ellipse cx={70} cy={48} rx={70} ry={47} fill={colors.accentTint} />
      <Rect
        x={39}
        y={5}
        width={62}
        height={84}
        rx={10}
        fill={colors.surface}
        stroke={colors.accent}
        strokeWidth={2}
      />
      {ILLUSTRATION_ROWS.map(({color, width}, index) => (
        <G key={color} transform={`translate(54 ${28 + 19 * index})`}>
          <Circle r={5} fill={color} />
          <Rect
            x={10}
            y={-3}
            width={width}
            height={6}
            rx={3}
            fill={colors.border}
          />
        </G>
      ))}
    </Svg>
  );
}
