import type {FakeServices} from '../../dev/fakes/createFakeServices';
import type {Scenario} from '../../dev/scenario/scenario';

export function buildPermissionScenario(
  state: Scenario['cameraPermission'],
): Partial<Scenario> {
  return {
    cameraPermission: state,
    microphonePermission: state,
    locationPermission: state,
    bluetoothPermission: state,
  };
}

/** Returns the handle count of each service that holds a subscription, session or override. */
export function getOpenHandles(services: FakeServices): Record<string, number> {
  return Object.fromEntries(
    Object.entries(services)
      .map(([name, service]) => [name, service.getOpenHandleCount?.() ?? 0])
      .filter(([, handleCount]) => handleCount > 0),
  );
}
