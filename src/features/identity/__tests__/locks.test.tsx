import {screen} from '@testing-library/react-native';
import {expectStoredResult} from '../../../../test/identityActions';
import {renderApp} from '../../../../test/renderApp';
import {
  openCheck,
  pressControl,
  startInspection,
} from '../../../../test/userActions';

async function openLock(kind, choices) {
  await renderApp();
  await startInspection(choices);
  await openCheck(kind);
}

it.each([
  ['Yes', 'Pass'],
  ['Unsure', 'Warn'],
  ['Skip', 'Not verified'],
])('stores %s as %s', async (answer, resultLabel) => {
  await openLock('findMy');
  await pressControl(answer);
  await expectStoredResult('Find My', resultLabel);
});

it('returns to the question on "Change my answer"', async () => {
  await openLock('activationLock');
  await pressControl('No');
  await pressControl('Change my answer');
  await pressControl('Yes');
  await expectStoredResult('Activation Lock', 'Pass');
});

it('keeps the Fail on "Keep testing"', async () => {
  await openLock('activationLock');
  await pressControl('No');
  await pressControl('Keep testing');
  expect(screen.getByText('Is Find My turned off?')).toBeOnTheScreen();
  await expectStoredResult('Activation Lock', 'Fail');
});

it('tells a buyer to walk away from a carrier lock', async () => {
  await openLock('carrierLock');
  await pressControl('No');
  expect(screen.getByText('Walk away now')).toBeOnTheScreen();
});

it('moves an owner on after a carrier lock', async () => {
  await openLock('carrierLock', {mode: 'My phone'});
  await pressControl('No');
  expect(screen.getByText('Has it been repaired?')).toBeOnTheScreen();
});

it('asks an owner whether Find My can be turned off', async () => {
  await openLock('findMy', {mode: 'My phone'});
  expect(screen.getByText('Can you turn Find My off?')).toBeOnTheScreen();
});

it('follows the inspected phone, not the one that runs the app', async () => {
  await openLock('activationLock', {phone: 'Samsung'});
  expect(screen.getByText('sign out of the Samsung account')).toBeOnTheScreen();
});

it('shows the stored answer after Back', async () => {
  await openLock('activationLock');
  await pressControl('Unsure');
  await pressControl('Back');
  expect(screen.getByText('Earlier answer: Warn')).toBeOnTheScreen();
});
