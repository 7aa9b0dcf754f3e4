import {useEffect, useState} from 'react';
import type {CameraPhoto} from '../../../../services/device/camera';
import {useServices} from '../../../../shared/providers/ServicesProvider';

type TestPhotoState =
  | {status: 'none' | 'capturing' | 'failed'}
  | {status: 'captured'; photo: CameraPhoto};

interface TestPhoto {
  state: TestPhotoState;
  capture(takePhoto: () => Promise<CameraPhoto>): Promise<void>;
}

/** Holds one photo for the user to judge, and deletes it when the step ends. */
export function useTestPhoto(): TestPhoto {
  const {fileSystem} = useServices();
  const [state, setState] = useState<TestPhotoState>({status: 'none'});

  useEffect(() => {
    if (state.status !== 'captured') {
      return undefined;
    }
    return () => {
      fileSystem
        .remove(state.photo.uri)
        .catch(error => console.warn('Deleting the test photo failed', error));
    };
  }, [fileSystem, state]);

  return {
    state,
    capture(takePhoto) {
      setState({status: 'capturing'});
      return takePhoto().then(
        photo => setState({status: 'captured', photo}),
        () => setState({status: 'failed'}),
      );
    },
  };
}
