import React, {useEffect, useState} from 'react';
import type {CameraScene, SceneRenderer} from '../../fakes/fakeCamera';
import {drawSurroundings} from './drawSurroundings';
import {paintSampleImage} from './paintSampleImage';

async function captureScene(scene: CameraScene): Promise<string> {
  return scene.subject
    ? paintSampleImage(scene.subject, scene.isBlurred)
    : drawSurroundings(scene);
}

function SceneView({scene}: {scene: CameraScene}): React.JSX.Element {
  const {subject, isBlurred, isTorchOn, zoom, device} = scene;
  const [subjectUri, setSubjectUri] = useState<string>();
  useEffect(() => {
    if (subject) {
      void paintSampleImage(subject, isBlurred).then(setSubjectUri);
    }
  }, [subject, isBlurred]);

  const style: React.CSSProperties = {
    width: '100%',
    height: '100%',
    objectFit: subject ? 'contain' : 'cover',
    scale: subject ? zoom / device.neutralZoom : 1,
    filter: isTorchOn ? 'brightness(1.25)' : 'none',
  };
  return (
    <img
      alt=""
      src={subject ? subjectUri : drawSurroundings(scene)}
      style={style}
    />
  );
}

export const drawnSceneRenderer: SceneRenderer = {SceneView, captureScene};
