import React from 'react';
import {createRoot} from 'react-dom/client';
import {SAMPLE_IMAGES} from '../../samples/sampleImages';
import './imageChooser.css';
import {paintSampleImage} from './paintSampleImage';

interface ImageChooserDialogProps {
  samples: {title: string; uri: string}[];
  onClose: (imageUri: string | null) => void;
}

function ImageChooserDialog({
  samples,
  onClose,
}: ImageChooserDialogProps): React.JSX.Element {
  function uploadFile(file: File): void {
    const reader = new FileReader();
    reader.onload = () => onClose(String(reader.result));
    reader.readAsDataURL(file);
  }

  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      aria-label="Photos"
      className="image-chooser"
      onCancel={() => onClose(null)}>
      <header>
        <h2>Photos</h2>
        <button type="button" onClick={() => onClose(null)}>
          Cancel
        </button>
      </header>
      <label>
        Upload an image
        <input
          type="file"
          accept="image/*"
          onChange={({target: {files}}) => files?.[0] && uploadFile(files[0])}
        />
      </label>
      <div>
        {samples.map(({title, uri}) => (
          <button key={title} type="button" onClick={() => onClose(uri)}>
            <img alt="" src={uri} />
            {title}
          </button>
        ))}
      </div>
    </dialog>
  );
}

/** Stands in for the system photo picker. Resolves to a data URI, or null on cancel. */
export async function chooseImageInDialog(): Promise<string | null> {
  const samples = await Promise.all(
    Object.values(SAMPLE_IMAGES).map(async image => ({
      title: image.title,
      uri: await paintSampleImage(image),
    })),
  );
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const imageUri = await new Promise<string | null>(resolve =>
    root.render(<ImageChooserDialog samples={samples} onClose={resolve} />),
  );
  root.unmount();
  container.remove();
  return imageUri;
}
