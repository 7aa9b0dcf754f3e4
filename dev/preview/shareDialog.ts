import type {ShareRequest} from '../fakes/fakeShareSheet';
import './shareDialog.css';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

async function createFileElements({
  name,
  content,
}: NonNullable<ShareRequest['file']>): Promise<HTMLElement[]> {
  // A browser refuses to open a data URL in a tab.
  const href = URL.createObjectURL(await (await fetch(content)).blob());
  return [
    createElement('p', {textContent: name}),
    createElement('a', {textContent: 'Open PDF', href, target: '_blank'}),
    createElement('a', {textContent: 'Download PDF', href, download: name}),
  ];
}

/** Stands in for the system share sheet, and lets a developer see the PDF. */
export async function presentShareDialog({
  subject,
  message,
  file,
}: ShareRequest): Promise<void> {
  const dialog = createElement('dialog', {
    className: 'share-dialog',
    ariaLabel: 'Share sheet',
  });
  dialog.append(
    createElement('h2', {textContent: subject}),
    ...(message ? [createElement('p', {textContent: message})] : []),
    ...(file ? await createFileElements(file) : []),
    createElement('button', {
      textContent: 'Close share sheet',
      onclick: () => dialog.close(),
    }),
  );
  document.body.append(dialog);
  dialog.showModal();
  await new Promise(resolve => dialog.addEventListener('close', resolve));
  dialog.remove();
}
