import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import type {ComponentType, ReactElement} from 'react';
import {View} from 'react-native';
import uuid from 'react-native-uuid';

import type {CameraDevice} from '../../src/domain/camera/types';
import type {TextLine} from '../../src/domain/ocr/types';
import type {
  Camera,
  CameraViewProps,
  FocusPoint,
} from '../../src/services/device/camera';
import type {SampleImage} from '../samples/sampleImage';
import {SAMPLE_IMAGES} from '../samples/sampleImages';
import type {ScenarioStore} from '../scenario/scenario';
import {listScenarioDevices} from './cameraDevices';
import type {FakeFileSystem} from './fakeFileSystem';
import {encodeTextImage} from './fakeTextRecognizer';

const START_DELAY_MS = 150;
const BARCODE_INTERVAL_MS = 400;
const SHUTTER_DELAY_MS = 100;

/** What the sensor sees. Without a `subject`, it is the surroundings. */
export interface CameraScene {
  subject: SampleImage | null;
  device: CameraDevice;
  zoom: number;
  isTorchOn: boolean;
  isBlurred: boolean;
}

export interface SceneRenderer {
  SceneView: ComponentType<{scene: CameraScene}>;
  /** Returns the content of the photo file. */
  captureScene(scene: CameraScene): Promise<string>;
}

export interface FakeCamera extends Camera {
  /** Points the camera at `lines` and `barcodes`, overriding the scenario. */
  showSubject(subject: {lines?: TextLine[]; barcodes?: string[]}): void;
  /** Returns the props of the running view, or null when the camera is released. */
  getActiveView(): CameraViewProps | null;
  getFocusPoints(): FocusPoint[];
  getOpenHandleCount(): number;
}

const TEXT_RENDERER: SceneRenderer = {
  SceneView: () => null,
  captureScene: async ({subject, isBlurred}) =>
    encodeTextImage(subject && !isBlurred ? subject.lines : []),
};

export function createFakeCamera(
  scenarioStore: ScenarioStore,
  fileSystem: FakeFileSystem,
  {SceneView, captureScene}: SceneRenderer = TEXT_RENDERER,
): FakeCamera {
  const activeViews = new Set<CameraViewProps>();
  const focusPoints: FocusPoint[] = [];
  let subjectOverride: SampleImage | undefined;

  function getSubject(props: CameraViewProps): SampleImage | null {
    const {cameraScene} = scenarioStore.getScenario();
    if (props.photoResolution === 'full') {
      return null;
    }
    const automaticScene = props.onBarcodesScanned
      ? 'boxLabel'
      : 'combinedPage';
    const name = cameraScene === 'automatic' ? automaticScene : cameraScene;
    return subjectOverride ?? SAMPLE_IMAGES[name];
  }

  function getScene(props: CameraViewProps): CameraScene {
    const scenario = scenarioStore.getScenario();
    const device = listScenarioDevices({...scenario, camera: 'healthy'}).find(
      ({id}) => id === props.deviceId,
    );
    if (!device) {
      throw new Error(`No camera has deviceId "${props.deviceId}"`);
    }
    const {zoom, isTorchOn} = props;
    const isBlurred = scenario.camera === 'blurred';
    return {subject: getSubject(props), device, zoom, isTorchOn, isBlurred};
  }

  function CameraView(props: CameraViewProps): ReactElement {
    const {ref, deviceId, isActive, style} = props;

    useImperativeHandle(ref, () => ({
      async takePhoto() {
        await new Promise<void>(resolve =>
          setTimeout(resolve, SHUTTER_DELAY_MS),
        );
        if (!isActive || scenarioStore.getScenario().camera === 'photoFails') {
          throw new Error('[capture/unknown]: The photo could not be taken');
        }
        const content = await captureScene(getScene(props));
        const fileName = `${uuid.v4()}.jpg`;
        const path = await fileSystem.writeTemporaryFile(fileName, content);
        return {uri: `file://${path}`};
      },
      async focus(point) {
        focusPoints.push(point);
      },
    }));

    const reportStart = useEffectEvent(() => {
      const {camera} = scenarioStore.getScenario();
      if (camera === 'failsToOpen' || camera === 'inUse') {
        props.onError(camera === 'inUse' ? 'inUse' : 'failed');
      } else if (camera !== 'noFrames') {
        props.onStarted();
      }
    });

    const reportBarcodes = useEffectEvent(() => {
      const barcodes = getSubject(props)?.barcodes ?? [];
      const {camera} = scenarioStore.getScenario();
      if (barcodes.length > 0 && ['healthy', 'photoFails'].includes(camera)) {
        props.onBarcodesScanned?.(barcodes.map(({value}) => value));
      }
    });

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      const startTimer = setTimeout(reportStart, START_DELAY_MS);
      const barcodeTimer = setInterval(reportBarcodes, BARCODE_INTERVAL_MS);
      return () => {
        clearTimeout(startTimer);
        clearInterval(barcodeTimer);
      };
    }, [deviceId, isActive]);

    useEffect(() => {
      if (props.isActive) {
        activeViews.add(props);
      }
      return () => void activeViews.delete(props);
    }, [props]);

    return (
      <View style={style}>
        <SceneView scene={getScene(props)} />
      </View>
    );
  }

  return {
    CameraView,
    listDevices: async () => listScenarioDevices(scenarioStore.getScenario()),
    showSubject({lines = [], barcodes = []}) {
      const {frame} = SAMPLE_IMAGES.boxLabel.barcodes[0];
      subjectOverride = {
        ...SAMPLE_IMAGES.blank,
        lines: lines.map(line => ({...line, color: '#FFFFFF'})),
        barcodes: barcodes.map(value => ({value, frame})),
      };
    },
    getActiveView: () => [...activeViews][0] ?? null,
    getFocusPoints: () => focusPoints,
    getOpenHandleCount: () => activeViews.size,
  };
}
