.image-chooser {
  box-sizing: border-box;
  width: 440px;
  max-width: calc(100vw - 24px);
  padding: 8px 16px 16px;
  border: 0;
  border-radius: 20px;
  background: Canvas;
  color: CanvasText;
  color-scheme: light dark;
  font:
    13px Inter-Medium,
    sans-serif;
}

.image-chooser::backdrop {
  background: rgb(8 14 26 / 55%);
}

.image-chooser header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.image-chooser button {
  min-height: 48px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.image-chooser label {
  display: grid;
  gap: 8px;
  margin-bottom: 16px;
  padding: 12px;
  border: 1px dashed GrayText;
  border-radius: 12px;
}

.image-chooser div {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  align-items: start;
  gap: 12px;
}

.image-chooser img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 4px;
  border-radius: 10px;
  object-fit: cover;
  object-position: top;
}
