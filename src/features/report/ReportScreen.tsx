import FileX from 'lucide-react-native/icons/file-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, {useEffect, useState} from 'react';
import {PROGRESS_DELAY_MS} from '../../config/interaction';
import {Screen} from '../../shared/components/Screen';
import {ScreenHeader} from '../../shared/components/ScreenHeader';
import {StatusView} from '../../shared/components/StatusView';
import type {ScreenProps} from '../../shared/routes';
import {SavedReport} from './SavedReport';
import {useSavedRecord} from './useSavedRecord';

export function ReportScreen(props: ScreenProps<'Report'>): React.JSX.Element {
  // A tap on a second row while the screen slides in changes the route's params.
  return <ReportLoader key={props.route.params.inspectionId} {...props} />;
}

function ReportLoader({
  navigation,
  route,
}: ScreenProps<'Report'>): React.JSX.Element | null {
  const {inspectionId, initialRecord} = route.params;
  const {state, retry} = useSavedRecord(inspectionId, initialRecord);
  const [isLoadSlow, setIsLoadSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLoadSlow(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (state.status === 'loaded') {
    return <SavedReport record={state.record} onClose={navigation.goBack} />;
  }
  if (state.status === 'loading' && !isLoadSlow) {
    return null;
  }
  return (
    <Screen
      header={
        <ScreenHeader title="Report" onLeadingPress={navigation.goBack} />
      }>
      {state.status === 'loading' && (
        <StatusView isLoading title="Opening the report" />
      )}
      {state.status === 'missing' && (
        <StatusView
          icon={FileX}
          tone="neutral"
          title="This report is gone"
          message="It was deleted from this phone. A PDF that you already sent is not affected."
          action={{label: 'Back to inspections', onPress: navigation.goBack}}
        />
      )}
      {state.status === 'failed' && (
        <StatusView
          icon={TriangleAlert}
          tone="fail"
          title="The report could not be opened"
          message="Nothing was changed. Try again, or restart the app."
          action={{label: 'Retry', onPress: retry}}
        />
      )}
    </Screen>
  );
}
